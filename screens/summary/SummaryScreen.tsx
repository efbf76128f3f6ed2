import type {RouteProp} from '@react-navigation/native';
import React, {useCallback, useRef} from 'react';
import type {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {
  Button,
  HeaderDetail,
  EmptyState,
  IconButton,
  Loading,
  Row,
  ScrollColumn,
} from '../../controls';
import {shareTextOf} from '../../format/shareText';
import {useWords} from '../../format/useWords';
import type {Key} from '../../practice/music/key';
import type {MeantTotals} from '../../practice/analysis';
import type {Session} from '../../practice/sessions/session';
import {selectSession, useAppSelector} from '../../store';
import {openScreen, type StackRoutes} from '../shell/routes';
import {Screen} from '../shell/Screen';
import {useShareText} from '../trends/useShareText';
import {Actions} from './Actions';
import {LabelTitle} from './LabelTitle';
import {NoteFigures} from './NoteFigures';
import {Overview} from './Overview';
import {useReport, type Reported} from './useReport';

const FactRow = styled(Row)`
  justify-content: center;
  row-gap: 0px;
  column-gap: 14px;
`;

function Facts({session, readKey}: {session: Session; readKey: Key | null}) {
  const {t, moment, duration, tuning, keyName} = useWords();
  const facts = [
    moment(session),
    duration(session.activeMs),
    tuning(session),
    ...(session.temperament === 'pythagorean' ? [t('summary.pureFifths')] : []),
    ...(readKey ? [keyName(readKey)] : []),
  ];
  return (
    <FactRow $wrap>
      {facts.map(fact => (
        <HeaderDetail key={fact} $centred>
          {fact}
        </HeaderDetail>
      ))}
    </FactRow>
  );
}

const NO_ROWS: MeantTotals[] = [];

/** The stored analysis needs no notes. Where some are lost and there is none, the totals are whole. */
function rowsOf({digest, noteTotals}: Session, {analysis, damaged}: Reported): MeantTotals[] {
  if (digest) {
    return digest.rows;
  }
  return damaged
    ? noteTotals.map(row => ({...row, spelled: null, unsureCount: 0}))
    : (analysis?.rows ?? NO_ROWS);
}

function Summary({session}: {session: Session}) {
  const words = useWords();
  const {t} = words;
  const reported = useReport(session);
  const {report} = reported;
  const rows = rowsOf(session, reported);
  const readKey = session.key ?? (report ?? session.digest)?.key ?? null;
  const share = useShareText(() =>
    shareTextOf(
      session,
      report && {analysis: {...report, rows, conditions: session}, findings: report.findings},
      words,
    ),
  );
  const page = useRef<ScrollView>(null);
  const scrollTo = useCallback((y: number) => page.current?.scrollTo({y}), []);
  return (
    <Screen
      back
      title={<LabelTitle session={session} />}
      corner={<IconButton label={t('summary.shareSummary')} icon="share-variant" onPress={share} />}
      tools={<Facts session={session} readKey={readKey} />}
    >
      <ScrollColumn ref={page}>
        <Overview {...{session, reported, rows}} onScrollTo={scrollTo} />

        <NoteFigures {...{session, reported, rows, readKey}} />
        <Actions session={session} onShare={share} />
      </ScrollColumn>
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
