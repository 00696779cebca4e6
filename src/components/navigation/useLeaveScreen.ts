import { router, useNavigation } from 'expo-router';

/**
 * Returns a function that closes the calling screen. It does nothing once that screen has lost
 * focus, so a second tap or a late result cannot close another one.
 */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // A screen that a deep link opened may have nothing behind it.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
