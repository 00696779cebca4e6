import { useMutation } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { ReadFailure } from '@/components/feedback/ReadFailure';
import { failInterruptedRequests } from '@/database/quotaRepository';
import { FONT_ASSETS } from '@/design-system/fonts';
import { setLanguage } from '@/i18n/formatMessage';
import type { Services } from '@/services/services';
import { useServices } from '@/services/servicesContext';
import { reportWriteFailure } from '@/store/writeFailure';

import { restorePreferences } from './restorePreferences';

void SplashScreen.preventAutoHideAsync();

async function prepareApp(services: Services): Promise<void> {
  setLanguage(services.deviceLocale.getDeviceLanguage());
  await Promise.all([loadFonts(FONT_ASSETS), restorePreferences(services)]);
  await failInterruptedRequests(services.database).catch(reportWriteFailure);
}

/** Holds back `children` until the fonts and the stored preferences are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { mutate: startApp, status } = useMutation({
    mutationFn: prepareApp,
    onSettled: () => SplashScreen.hide(),
  });
  useEffect(() => startApp(services), [startApp, services]);

  if (status === 'error') {
    return (
      <View className="flex-1 justify-center">
        <ReadFailure onRetry={() => startApp(services)} />
      </View>
    );
  }
  return status === 'success' ? children : null;
}
