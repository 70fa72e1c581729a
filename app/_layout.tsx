export { ErrorScreen as ErrorBoundary } from '@/components/Shell/ErrorScreen';
export { RootLayout as default } from '@/components/Shell/RootLayout';

/** A deep link opens above the tabs, so that Back leads to the Library. */
export const unstable_settings = { anchor: '(tabs)' };
