import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  /** Reports an error that reached the root error boundary. */
  reportError: (error: unknown) => void;
}

/** The native SDKs receive these too. They never call `beforeSend`. */
const UNHANDLED_ERRORS_ONLY = {
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableAppHangTracking: false,
  enableCaptureFailedRequests: false,
  enableLogs: false,
} satisfies Sentry.ReactNativeOptions;

/**
 * A message can hold user text: a parser's message quotes its input, which may be a note. The SDK
 * also reads a message line such as "at the well (John 4:6)" as a stack frame.
 */
function removeMessage({
  type,
  value = '',
  stacktrace,
  mechanism,
}: Sentry.Exception): Sentry.Exception {
  const frames = stacktrace?.frames?.filter(
    (frame) => !frame.function || !value.includes(frame.function),
  );
  return { type, mechanism, stacktrace: frames && { frames } };
}

/** Copies only the fields that cannot hold user text. */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, os, device, react_native_context } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, os, device: { model: device?.model }, react_native_context },
    exception: { values: event.exception?.values?.map(removeMessage) },
  };
}

/** Without `dsn`, the SDK is not started and nothing is sent. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => {} };
  Sentry.init({ dsn, ...UNHANDLED_ERRORS_ONLY, beforeSend: removeUserData });
  return { reportError: (error) => void Sentry.captureException(error) };
}
