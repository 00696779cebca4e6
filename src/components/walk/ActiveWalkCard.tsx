import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { readActiveProgress } from '@/database/walkProgressRepository';
import { Icon } from '@/design-system/Icon';
import { RoundButton } from '@/design-system/RoundButton';
import { Tappable } from '@/design-system/Tappable';
import { COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { applyLatestContent, describeProgress, type WalkProgress } from '@/domain/walkProgress';
import { useLocalQuery } from '@/hooks/localData';
import { useWalk } from '@/hooks/useWalk';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { FinishEarlyDialog } from './FinishEarlyDialog';
import { ProgressSegments } from './ProgressSegments';
import { useFinishWalk } from './useFinishWalk';

type ProgressCardProps = { progress: WalkProgress };

function ProgressCard({ progress }: ProgressCardProps): ReactNode {
  const cachedWalk = useWalk(progress.walk.id, { canRequest: false }).value;
  const { id, title, stops } = applyLatestContent(progress.walk, cachedWalk);
  const finishWalk = useFinishWalk(progress);
  const [isConfirming, setIsConfirming] = useState(false);
  const caption = joinDetails([describeProgress(progress), stops[progress.currentIndex].name]);
  return (
    <View className="mb-3.5 rounded-card border border-walk/40 bg-card pb-4 pt-3">
      <View className="flex-row items-center pe-1 ps-4">
        <Tappable
          accessibilityLabel={formatMessage('walk.continueWalk', { title })}
          accessibilityHint={caption}
          className="flex-1 flex-row items-center gap-3"
          onPress={() => router.navigate(`/walk-mode/${id}`)}
        >
          <View className="flex-1">
            <Typography variant="captionStrong" color="walk">
              {formatMessage('walk.active')}
            </Typography>
            <Typography variant="heading" numberOfLines={2}>
              {title}
            </Typography>
            <Typography variant="caption" color="secondary" numberOfLines={2}>
              {caption}
            </Typography>
          </View>
          <View className="h-11 w-11 items-center justify-center rounded-full bg-walk">
            <Icon name="arrow-right" color={COLORS.background} />
          </View>
        </Tappable>
        <RoundButton
          variant="plain"
          icon="x"
          accessibilityLabel={formatMessage('walk.finishEarly.action')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <View className="px-4 pt-3">
        <ProgressSegments progress={progress} />
      </View>
      <FinishEarlyDialog
        isOpen={isConfirming}
        onFinish={finishWalk}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** Leads back into the unfinished walk that was used last. Renders nothing if there is none. */
export function ActiveWalkCard(): ReactNode {
  const { data: progress } = useLocalQuery(['activeWalk'], readActiveProgress);
  return progress ? <ProgressCard progress={progress} /> : null;
}
