import { captureException, init, setTag } from '@sentry/react-native';
import { APP_VERSION } from '@/constants/config';
import { scrubReport, scrubText } from './scrubReport';

/** Without a DSN, Sentry is never started and nothing is sent. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request addresses and tapped labels, and a native crash's never pass `beforeSend`.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    beforeSend: scrubReport,
  });
  // Not `release`, which Sentry names itself as the source maps expect, nor `initialScope`, which native crashes miss.
  setTag('appVersion', APP_VERSION);
}

/** Notes a failure that the user cannot act on. Keep positions, tokens and codes out of the message. */
export function reportError(error: unknown): void {
  console.warn(scrubText(error instanceof Error ? `${error.name}: ${error.message}` : String(error)));
  captureException(error);
}
