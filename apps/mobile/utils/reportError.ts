import { captureException, init } from '@sentry/react-native';
import { APP_VERSION } from '@/constants/config';
import { scrubReport, scrubText } from './scrubReport';

/** Without a DSN, Sentry is never started and nothing is sent. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    // On a phone Sentry names the release itself, as the uploaded source maps expect.
    initialScope: { tags: { appVersion: APP_VERSION } },
    sendDefaultPii: false,
    // Breadcrumbs hold request addresses and tapped labels, and a native crash's never pass `beforeSend`.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    beforeSend: scrubReport,
  });
}

/** Notes a failure that the user cannot act on. Keep positions, tokens and codes out of the message. */
export function reportError(error: unknown): void {
  console.warn(scrubText(error instanceof Error ? `${error.name}: ${error.message}` : String(error)));
  captureException(error);
}
