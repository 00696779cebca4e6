export { RootNavigator as default } from '@/components/navigation/RootNavigator';

/** Puts the tabs behind a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
