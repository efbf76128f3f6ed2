import type {RouteProp} from '@react-navigation/native';
import React, {useDeferredValue, useRef} from 'react';
import type {ScrollView} from 'react-native';
import {Button, EmptyState, IconButton, Loading, ScrollColumn} from '../../controls';
import {useWords} from '../../format/useWords';
import type {NamedPlace} from '../../practice/report/placeSpan';
import type {Session} from '../../practice/sessions/session';
import {selectSession, useAppSelector} from '../../store';
import {openScreen, type StackRoutes} from '../shell/routes';
import {Screen} from '../shell/Screen';
import {Actions} from './Actions';
import {LabelTitle} from './LabelTitle';
import {Sections} from './Sections';
import {useReport} from './useReport';
import {useSharing} from './useSharing';

function Summary({session, place}: {session: Session; place?: NamedPlace}) {
  const words = useWords();
  const report = useReport(session);
  const {button: sharing, dialog} = useSharing(session, report.advice, report.pieces);
  const page = useRef<ScrollView>(null);
  return (
    <Screen
      back
      title={<LabelTitle session={session} />}
      corner={<IconButton label={words.t('summary.shareSummary')} {...sharing} />}
    >
      <ScrollColumn ref={page}>
        <Sections session={useDeferredValue(session)} {...report} {...{page, place}} />
        <Actions session={session}>
          <Button label={words.t('summary.share')} {...sharing} />
        </Actions>
      </ScrollColumn>
      {dialog}
    </Screen>
  );
}

export function SummaryScreen({route}: {route: RouteProp<StackRoutes, 'Summary'>}) {
  const {t} = useWords();
  const {sessionId, place} = route.params;
  const session = useAppSelector(state => selectSession(state, sessionId));
  const loaded = useAppSelector(({history}) => history.loaded);
  if (session) {
    return <Summary key={sessionId} session={session} place={place} />;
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
