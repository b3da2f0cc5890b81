export { RootErrorBoundary as ErrorBoundary } from '@features/shell/failureScreens';
export { RootLayout as default } from '@features/shell/RootLayout';

// A screen that a link opens has the root tabs below it.
export const unstable_settings = { anchor: '(tabs)' };
