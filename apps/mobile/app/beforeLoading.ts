// Imported ahead of the app, so that a crash while its modules load is reported too.
import * as z from 'zod';
import { IS_PREVIEW } from '@/constants/config';
import { startCrashReports } from '@/utils/reportError';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

// The preview's content security policy forbids eval. A phone keeps zod's compiled parsers, which are faster.
z.config({ jitless: IS_PREVIEW });
