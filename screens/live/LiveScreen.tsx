import React, {useEffect} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Fill, Footer, HeaderDetail, MessageBox, Prose, Touchable} from '../../controls';
import {useWords} from '../../format/useWords';
import {selectIsAsking, useAppSelector} from '../../store';
import {GUTTER_DP} from '../../theme';
import {navigation, openScreen} from '../shell/routes';
import {Screen} from '../shell/Screen';
import {Counters} from './Counters';
import {useDisplayFeed} from './displayFeed';
import {HintLine} from './HintLine';
import {Needle} from './Needle';
import {Readout} from './Readout';
import {RecentNotes} from './RecentNotes';
import {SessionButtons} from './SessionButtons';

const Halves = styled(Fill)`
  flex-direction: row;
`;

const Banner = styled(MessageBox)`
  margin-top: 4px;
`;

const Link = styled(Touchable)`
  max-width: 100%;
  padding-right: 12px;
`;

function PauseBanner() {
  const {t} = useWords();
  const reason = useAppSelector(({live}) => live.pauseReason);
  return (
    reason !== null &&
    reason !== 'user' && (
      <Banner role="alert">
        <Prose>{t(`live.pausedBy.${reason}`)}</Prose>
      </Banner>
    )
  );
}

export function LiveScreen() {
  const {t, tuning} = useWords();
  const {width, height} = useWindowDimensions();
  const {bottom} = useSafeAreaInsets();

  // A running session keeps the tolerance and the A that it began with.
  const toleranceCents = useAppSelector(
    ({live, settings}) => (live.session ?? settings).toleranceCents,
  );
  const a4Hz = useAppSelector(({live, settings}) => (live.session ?? settings).a4Hz);
  const feed = useDisplayFeed(toleranceCents);

  const asking = useAppSelector(selectIsAsking);
  useEffect(() => {
    if (asking) {
      navigation.navigate('Permission');
    }
  }, [asking]);

  const tuningText = tuning({a4Hz, toleranceCents});
  const note = (
    <>
      <PauseBanner />
      <Readout feed={feed} />
      <HintLine feed={feed} />
    </>
  );
  const gauges = (
    <>
      <Needle feed={feed} toleranceCents={toleranceCents} />
      <RecentNotes toleranceCents={toleranceCents} />
      <Counters />
    </>
  );
  const tuningLink = (
    <Link
      aria-label={t('live.openSettings', {tuning: tuningText})}
      onPress={() => openScreen('Settings')}
    >
      <HeaderDetail $centred>{tuningText}</HeaderDetail>
    </Link>
  );

  return (
    <Screen title={t('screens.Live')} corner={tuningLink} showsSession>
      {width > height ? (
        <Halves>
          <Fill>
            <ScrollView contentContainerStyle={[styles.scroller, {paddingBottom: bottom}]}>
              {note}
            </ScrollView>
          </Fill>
          <Fill>
            <ScrollView tabIndex={0} contentContainerStyle={[styles.scroller, styles.spread]}>
              {gauges}
            </ScrollView>
            <Footer>
              <SessionButtons />
            </Footer>
          </Fill>
        </Halves>
      ) : (
        <>
          <ScrollView contentContainerStyle={[styles.scroller, styles.airy]}>
            {note}
            {gauges}
          </ScrollView>
          <Footer>
            <SessionButtons />
          </Footer>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 1, paddingHorizontal: GUTTER_DP},
  airy: {gap: 6, paddingVertical: 6},
  spread: {justifyContent: 'space-evenly'},
});
