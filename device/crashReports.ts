import {captureException, init, type ReactNativeOptions} from '@sentry/react-native';
import {sentryDsn} from '../app.json';
import {keepOnlyCrash, withoutErrorText} from './crashScrubbing';

/** Of Sentry's default integrations: those that catch an error, and place it in a build. */
const WANTED_INTEGRATIONS = [
  'ReactNativeErrorHandlers',
  'Release',
  'RewriteFrames',
  'DebugMeta',
  'DeviceContext',
  'SdkInfo',
];

/** A native crash bypasses `beforeSend`, so its breadcrumbs must never be collected. */
const NO_BREADCRUMBS: ReactNativeOptions = {
  maxBreadcrumbs: 0,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
};

/** Does nothing unless app.json holds a DSN. */
export function startCrashReports(): void {
  if (!sentryDsn) {
    return;
  }
  // Trace and replay rates are left out, since even a rate of 0 loads those features.
  init({
    ...NO_BREADCRUMBS,
    dsn: sentryDsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableNativeNagger: false,
    integrations: defaults => [
      withoutErrorText,
      ...defaults.filter(({name}) => WANTED_INTEGRATIONS.includes(name)),
    ],
    beforeSend: keepOnlyCrash,
  });
}

/** Reports an error that the app survived. It never waits for Sentry. */
export function reportCrash(error: unknown): void {
  if (sentryDsn) {
    captureException(error);
  }
}
