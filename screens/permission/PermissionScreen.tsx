import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Footer, MessageBox, Prose, ScrollColumn} from '../../controls';
import {HAS_SYSTEM_SETTINGS} from '../../device/permission';
import {
  allowMicrophone,
  dismissPermission,
  useAppDispatch,
  selectIsAsking,
  useAppSelector,
} from '../../store';
import {openScreen} from '../shell/routes';
import {Screen} from '../shell/Screen';

export function PermissionScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const asking = useAppSelector(selectIsAsking);
  const denied = useAppSelector(({live}) => live.access === 'denied');
  const viaSettings = denied && HAS_SYSTEM_SETTINGS;
  const remedy = viaSettings ? 'permission.openSettings' : 'common.tryAgain';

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

  return (
    <Screen title={t('permission.title')} back>
      <ScrollColumn>
        <EmptyState
          icon={denied ? 'microphone-off' : 'microphone'}
          title={t('permission.heading')}
          message={t('permission.reason')}
        >
          {denied && (
            <MessageBox>
              <Prose>{t(viaSettings ? 'permission.denied' : 'permission.deniedInBrowser')}</Prose>
            </MessageBox>
          )}
        </EmptyState>
      </ScrollColumn>
      <Footer>
        <Button
          large
          label={t(denied ? remedy : 'permission.allow')}
          icon={viaSettings ? 'cog-outline' : 'microphone'}
          onPress={() => dispatch(allowMicrophone())}
        />
      </Footer>
    </Screen>
  );
}
