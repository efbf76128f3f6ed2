import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {
  Button,
  Footer,
  Icon,
  Large,
  MessageBox,
  Prose,
  ScrollColumn,
  Stack,
  Strong,
} from '../../controls';
import {HAS_SYSTEM_SETTINGS} from '../../device/permission';
import {
  allowMicrophone,
  dismissPermission,
  selectIsAsking,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {useTextScale} from '../../theme';
import {useAnnouncement} from '../shell/announce';
import {openScreen} from '../shell/routes';
import {Screen} from '../shell/Screen';

/** Below this, the words need the room more than the picture does. */
const ROOMY_HEIGHT_DP = 600;

/** The answer comes at once. Shown at once, a second "no" would look like no answer. */
const CHECKING_SHOWN_MS = 500;

const Centred = styled(Stack)`
  align-items: center;
`;

/** Where "Try again" stands, for as long as access stays denied. */
function useRetry() {
  const [retry, setRetry] = useState<'checking' | 'stillDenied' | null>(null);
  useEffect(() => {
    if (retry === 'checking') {
      const timer = setTimeout(() => setRetry('stillDenied'), CHECKING_SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [retry]);
  return {retry, beginRetry: () => setRetry('checking')};
}

export function PermissionScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isRoomy = useWindowDimensions().height / useTextScale() >= ROOMY_HEIGHT_DP;
  const asking = useAppSelector(selectIsAsking);
  const denied = useAppSelector(({live}) => live.access === 'denied');
  const viaSettings = denied && HAS_SYSTEM_SETTINGS;
  const remedy = viaSettings ? 'permission.openSettings' : 'common.tryAgain';
  const instruction = t(viaSettings ? 'permission.denied' : 'permission.deniedInBrowser');
  const {retry, beginRetry} = useRetry();
  useAnnouncement(denied && instruction);

  useEffect(() => {
    if (!asking) {
      openScreen('Live');
    }
  }, [asking]);

  // However the player leaves, by arrow, gesture or back key, the question is dropped.
  useEffect(
    () => () => {
      dispatch(dismissPermission());
    },
    [dispatch],
  );

  function ask() {
    if (denied && !viaSettings) {
      beginRetry();
    }
    dispatch(allowMicrophone());
  }

  return (
    <Screen title={t('permission.title')} back>
      <ScrollColumn>
        {denied && (
          <MessageBox role="alert" $tone={retry === 'stillDenied' ? 'danger' : 'accent'}>
            {retry && <Strong>{t(`permission.${retry}`)}</Strong>}
            <Prose>{instruction}</Prose>
          </MessageBox>
        )}
        <Centred $gap={isRoomy ? 16 : 8}>
          {isRoomy && (
            <Icon glyph={denied ? 'microphone-off' : 'microphone'} sizeDp={72} tone="accent" />
          )}
          <Large $centred>{t('permission.heading')}</Large>
          <Prose $centred $tone="detail">
            {t('permission.reason')}
          </Prose>
        </Centred>
      </ScrollColumn>
      <Footer>
        <Button
          large={isRoomy}
          label={t(denied ? remedy : 'permission.allow')}
          icon={viaSettings ? 'cog-outline' : 'microphone'}
          onPress={ask}
        />
      </Footer>
    </Screen>
  );
}
