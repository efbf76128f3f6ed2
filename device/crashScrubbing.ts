import type {ErrorEvent, ReactNativeOptions} from '@sentry/react-native';

type Integration = Extract<ReactNativeOptions['integrations'], unknown[]>[number];

/**
 * Reduces an error to its type and its stack. A parser's message quotes what it was reading, which
 * may be a label or a note, and a line of that message can even pass for a stack frame.
 */
export const withoutErrorText: Integration = {
  name: 'WithoutErrorText',
  preprocessEvent(event, hint, client) {
    const thrown = hint?.originalException;
    const {name, message, stack = ''} = thrown instanceof Error ? thrown : new Error();
    event.exception = {
      values: [
        {
          type: name,
          mechanism: event.exception?.values?.[0]?.mechanism,
          stacktrace: {frames: client.getOptions().stackParser(stack.replace(message, ''))},
        },
      ],
    };
  },
};

/** Names what may be sent, so that nothing a later Sentry adds can slip through. */
export function keepOnlyCrash(event: ErrorEvent): ErrorEvent {
  const {os, device} = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: event.exception,
    contexts: {os: {name: os?.name, version: os?.version}, device: {model: device?.model}},
  };
}
