import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRecord } from '@/api/recordQueries';
import { PLACE_SOURCE } from '@/api/recordSources';
import { MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { Chat } from './Chat';
import { QuotaCaption } from '../consent/QuotaCaption';
import { PendingRecordPage } from '../feedback/PendingRecordPage';
import { StackPage } from '../navigation/StackPage';
import { Thumbnail } from '../photo/Thumbnail';

type AskAboutPlaceScreenProps = { placeId: string };

/** The chat of the place's own city, which need not be the current one. */
export function AskAboutPlaceScreen({ placeId }: AskAboutPlaceScreenProps): ReactNode {
  const { value: place, error, retry } = useRecord(PLACE_SOURCE, placeId);
  if (!place) return <PendingRecordPage error={error} onRetry={retry} />;
  return (
    <StackPage title={formatMessage('ask.title', { city: isolateText(place.cityName) })}>
      <View className="flex-row items-center gap-3 border-b border-line px-margin pb-3">
        <Thumbnail size={44} url={place.cardPhotos[0]} category={place.category} />
        <View className="flex-1">
          <Typography
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            variant="bodyStrong"
            numberOfLines={1}
          >
            {place.name}
          </Typography>
          <QuotaCaption feature="questions" />
        </View>
      </View>
      <Chat cityId={place.cityId} cityName={place.cityName} place={place} />
    </StackPage>
  );
}
