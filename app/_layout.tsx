import { ScreenErrorBoundary } from '@/components/error-boundary/errorBoundaries';

export { RootErrorBoundary as ErrorBoundary } from '@/components/error-boundary/errorBoundaries';
export { RootNavigator as default } from '@/components/navigation/RootNavigator';

/** `anchor` puts the tabs behind a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenErrorBoundary };
