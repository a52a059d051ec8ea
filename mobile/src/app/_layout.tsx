// These act as they load, which an import by name would put off until its first use.
import '@/i18n';
import '@/services/splash';
import { ErrorScreen } from '@/components/screens/shell/ErrorScreen';

export { AppShell as default } from '@/components/screens/shell/AppShell';

// A screen that fails is replaced by itself, so the tabs and the way back stay. The second catches all else.
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
export const ErrorBoundary = ErrorScreen;
