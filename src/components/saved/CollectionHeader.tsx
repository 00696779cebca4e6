import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/design-system/Typography';
import type { Collection } from '@/domain/collections';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { DownloadRow } from '../download/DownloadRow';

type CollectionHeaderProps = { collection: Collection };

export function CollectionHeader({ collection }: CollectionHeaderProps): ReactNode {
  const count = collection.placeCount;
  return (
    <View className="gap-2 px-margin pb-2">
      <DownloadRow kind="collection" id={collection.id} title={collection.name} />
      <Typography variant="caption" color="secondary">
        {joinDetails([
          formatMessage('common.placeCount', { count }),
          formatMessage(count > 1 ? 'saved.collection.reorderHint' : 'saved.collection.planHint'),
        ])}
      </Typography>
    </View>
  );
}
