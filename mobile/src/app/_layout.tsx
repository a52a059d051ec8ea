import { ErrorScreen } from '@/components/screens/shell/ErrorScreen';

export { AppShell as default } from '@/components/screens/shell/AppShell';

// A screen that fails is replaced by itself, so the tabs and the way back stay. The second catches all else.
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
export const ErrorBoundary = ErrorScreen;
