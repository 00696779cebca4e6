import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createWalkProgress } from '@/database/walkProgressRepository';
import { PillButton } from '@/design-system/PillButton';
import type { WalkProgress } from '@/domain/walkProgress';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';
import { recordUsage } from '@/store/usageStore';
import type { Walk } from '@contract/walks';

type StartButtonsProps = { walk: Walk; state: WalkProgress['state'] | undefined };

export function StartButtons({ walk, state }: StartButtonsProps): ReactNode {
  function openWalkMode(): void {
    router.navigate(`/walk-mode/${walk.id}`);
  }

  const { mutate: startWalk } = useLocalMutation(async (database) => {
    await createWalkProgress(database, walk);
    recordUsage('walkStarted');
    openWalkMode();
  });

  if (state !== 'inProgress') {
    const label = formatMessage(state === 'finished' ? 'walk.repeat' : 'walk.start');
    return <PillButton icon="flag" label={label} onPress={startWalk} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <PillButton variant="outlined" label={formatMessage('walk.restart')} onPress={startWalk} />
      <PillButton
        isGrowing
        icon="flag"
        label={formatMessage('walk.continue')}
        onPress={openWalkMode}
      />
    </View>
  );
}
