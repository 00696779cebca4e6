import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Tag } from '@/design-system/Tag';
import { Typography } from '@/design-system/Typography';
import { formatDistance, formatDuration } from '@/domain/measurements';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';
import { usePreferenceStore } from '@/store/preferenceStore';
import type { Walk } from '@contract/walks';

import { KindBadge } from '../item/KindBadge';
import { AMENITY_ICONS } from '../place/amenityIcons';

type WalkIntroductionProps = { walk: Walk; isFinished: boolean };

export function WalkIntroduction({ walk, isFinished }: WalkIntroductionProps): ReactNode {
  const units = usePreferenceStore((preferences) => preferences.units);
  return (
    <View className="gap-3">
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <KindBadge kind="walk" />
        <Tag
          color="secondary"
          label={formatMessage('common.stopCount', { count: walk.stops.length })}
        />
        {walk.isStepFree && (
          <Tag
            color="secondary"
            icon={AMENITY_ICONS.stepFree}
            label={formatMessage('common.amenities.stepFree')}
          />
        )}
        {isFinished && <Tag color="open" icon="check" label={formatMessage('walk.finished')} />}
      </View>
      {walk.description !== null && (
        <Typography color="secondary" align={getTextAlignment(walk.description)}>
          {walk.description}
        </Typography>
      )}
      <View>
        <FlatRow
          icon="map"
          label={formatMessage('walk.distance')}
          value={formatDistance(walk.totalMeters, units)}
        />
        <FlatRow
          icon="watch"
          label={formatMessage('walk.duration')}
          value={formatDuration(walk.totalMinutes)}
        />
      </View>
    </View>
  );
}
