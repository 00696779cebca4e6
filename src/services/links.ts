import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

/** Hands a link or a text to another app. Each call rejects when no app takes it. */
export type Links = {
  openUrl: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
};

export const expoLinks: Links = {
  openUrl: openURL,
  openSystemSettings: openSettings,
  shareText: (message) => Share.share({ message }),
};
