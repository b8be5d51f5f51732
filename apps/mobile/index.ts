import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './stores/backgroundCheck';
import { startCrashReports } from './utils/reportError';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
