import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';

import { Chat } from './Chat';
import { CityPrompt } from './CityPrompt';
import { QuotaCaption } from '../consent/QuotaCaption';
import { RAISED_TAB_OVERLAP } from '../navigation/TabBar';
import { TabPage } from '../navigation/TabPage';
import { StoryBar } from '../story/StoryBar';

export function AskScreen(): ReactNode {
  const city = usePreferenceStore((preferences) => preferences.city);
  const title = city
    ? formatMessage('ask.title', { city: isolateText(city.name) })
    : formatMessage('ask.placeholder');
  return (
    <TabPage title={title}>
      <View className="-mt-3 px-margin pb-2">
        <QuotaCaption feature="questions" />
      </View>
      <View className="flex-1" style={{ paddingBottom: RAISED_TAB_OVERLAP }}>
        {city ? <Chat key={city.id} cityId={city.id} cityName={city.name} /> : <CityPrompt />}
        <StoryBar />
      </View>
    </TabPage>
  );
}
