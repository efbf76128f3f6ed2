import type {RouteProp} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import React, {useMemo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {NoteRow} from '../../charts/NoteTable';
import {
  Button,
  Column,
  HeaderDetail,
  EmptyState,
  IconButton,
  Loading,
  Row,
  ScrollColumn,
} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Session} from '../../practice/session';
import {worstFirst} from '../../practice/weakestNotes';
import {selectSession, useAppSelector} from '../../store';
import {GUTTER_DP} from '../../theme';
import {openScreen, type StackRoutes} from '../shell/routes';
import {Screen} from '../shell/Screen';
import {Actions} from './Actions';
import {LabelTitle} from './LabelTitle';
import {NoteSpread} from './NoteSpread';
import {Overview} from './Overview';
import {useNotes} from './useNotes';
import {useShare} from './useShare';

const FactRow = styled(Row)`
  justify-content: center;
  row-gap: 0px;
  column-gap: 14px;
`;

function Facts({session}: {session: Session}) {
  const {moment, duration, tuning} = useWords();
  return (
    <FactRow $wrap>
      {[moment(session), duration(session.activeMs), tuning(session)].map(fact => (
        <HeaderDetail key={fact} $centred>
          {fact}
        </HeaderDetail>
      ))}
    </FactRow>
  );
}

function Summary({session}: {session: Session}) {
  const {t} = useWords();
  const {bottom} = useSafeAreaInsets();
  const {id, noteTotals, toleranceCents} = session;
  const stored = useNotes(session);
  const share = useShare(session, stored?.findings ?? []);
  const rows = useMemo(() => worstFirst(noteTotals), [noteTotals]);
  const [expandedMidi, setExpandedMidi] = useState<number | null>(null);
  return (
    <Screen
      back
      title={<LabelTitle session={session} />}
      corner={<IconButton label={t('summary.shareSummary')} icon="share-variant" onPress={share} />}
      tools={<Facts session={session} />}
    >
      <FlashList
        data={rows}
        keyExtractor={row => String(row.midi)}
        // The findings arrive after the first drawing, and must not scroll the score away.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingTop: GUTTER_DP, paddingBottom: GUTTER_DP + bottom}}
        ListHeaderComponent={<Overview session={session} stored={stored} />}
        ListFooterComponent={<Actions sessionId={id} onShare={share} />}
        renderItem={({item: row}) => (
          <Column>
            <NoteRow
              row={row}
              toleranceCents={toleranceCents}
              expanded={row.midi === expandedMidi}
              onPress={() => setExpandedMidi(row.midi === expandedMidi ? null : row.midi)}
            >
              <NoteSpread row={row} toleranceCents={toleranceCents} notes={stored?.notes} />
            </NoteRow>
          </Column>
        )}
      />
    </Screen>
  );
}

export function SummaryScreen({route}: {route: RouteProp<StackRoutes, 'Summary'>}) {
  const {t} = useWords();
  const {sessionId} = route.params;
  const session = useAppSelector(state => selectSession(state, sessionId));
  const loaded = useAppSelector(({history}) => history.loaded);
  if (session) {
    return <Summary key={sessionId} session={session} />;
  }
  return (
    <Screen back title={t('summary.title')}>
      <ScrollColumn>
        {loaded ? (
          <EmptyState icon="music-note-off-outline" title={t('summary.gone')}>
            <Button label={t('screens.History')} onPress={() => openScreen('History')} />
          </EmptyState>
        ) : (
          <Loading />
        )}
      </ScrollColumn>
    </Screen>
  );
}
