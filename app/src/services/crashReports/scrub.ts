import type { ErrorEvent } from '@sentry/react-native';

/** An error's message can quote what it choked on. Every amount, ID number and token has a digit. */
function mask(text: string | undefined): string | undefined {
  return text?.slice(0, 300).replace(/\S*[\d@]\S*/g, '[masked]');
}

/** Copies only what is known to be safe, so that a new field in the SDK cannot leak. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    breadcrumbs: event.breadcrumbs?.filter(({ category }) => category === 'call'),
    exception: {
      values: event.exception?.values?.map(({ type, value, mechanism, stacktrace }) => ({
        type,
        value: mask(value),
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.map(({ filename, function: name, lineno, colno }) => ({
            // A frame without a script is named for the page, whose link can hold an amount.
            filename: filename?.replace(/\?.*/, ''),
            function: name,
            lineno,
            colno,
          })),
        },
      })),
    },
  };
}
