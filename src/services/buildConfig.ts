import Constants from 'expo-constants';

/** The values that the app configuration puts in `extra` at build time. */
type BuildSettings = {
  apiUrl: string;
  privacyPolicyUrl?: string;
  /** The operator of the language model, named when the app asks for consent. */
  aiProviderName?: string;
};

export type BuildConfig = BuildSettings & { appVersion: string };

export function readBuildConfig(): BuildConfig {
  const { extra, version } = Constants.expoConfig ?? {};
  if (!extra || !version) throw new Error('The app configuration lacks extra or version');
  return { ...(extra as BuildSettings), appVersion: version };
}
