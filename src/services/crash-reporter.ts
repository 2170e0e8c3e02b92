import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  /** Reports an error that reached the root error boundary. */
  reportError: (error: unknown) => void;
}

export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) Sentry.init({ dsn });
  return { reportError: (error) => void Sentry.captureException(error) };
}
