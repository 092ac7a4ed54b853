import { captureException, init } from '@sentry/react-native';

import { scrubCrashReport } from '../utils/crashReports';

export const crashReporter = {
  /** Without a DSN nothing is sent. Sending is asynchronous, and its failure affects nothing. */
  start() {
    init({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      sendDefaultPii: false,
      // Breadcrumbs hold request URLs and labels, and native crashes bypass `beforeSend`.
      maxBreadcrumbs: 0,
      enableAutoPerformanceTracing: false,
      beforeSend: scrubCrashReport,
    });
  },
  reportError: (error) => void captureException(error),
};
