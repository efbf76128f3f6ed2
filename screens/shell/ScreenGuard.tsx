import React, {type PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useIsFocused} from '@react-navigation/native';
import {Button, EmptyState, ScrollColumn} from '../../controls';
import {reportCrash} from '../../device/crashReports';
import {useAnnouncement} from './announce';
import {navigation, openScreen} from './routes';
import {Screen} from './Screen';

function Crashed({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  useAnnouncement(t('notices.crashTitle'));
  const routeName = navigation.getCurrentRoute()?.name;
  // Live has nowhere to go back to, so it is drawn afresh.
  const leave = routeName === 'Live' ? resetErrorBoundary : () => openScreen('Live');
  return (
    <Screen title="" back={routeName === 'Summary' || routeName === 'Permission'}>
      <ScrollColumn>
        <EmptyState
          icon="alert-circle-outline"
          title={t('notices.crashTitle')}
          message={t('notices.crashMessage')}
        >
          <Button label={t('common.toLive')} icon="violin" onPress={() => leave()} />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}

/** A screen that throws offers a way back, and is tried again on the next visit. The session lives in the store, so it goes on. */
export function ScreenGuard({children}: PropsWithChildren) {
  const focused = useIsFocused();
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={error => reportCrash(error)}
      resetKeys={[focused]}
    >
      {children}
    </ErrorBoundary>
  );
}
