import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { RoundButton } from '@/design-system/RoundButton';
import { applyLatestContent, type WalkProgress } from '@/domain/walkProgress';
import { useWalk } from '@/hooks/useWalk';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { closeStory } from '@/services/storyPlayer';
import { usePlaybackStore } from '@/store/playbackStore';
import { changeProgress } from '@/store/walkStore';

import { RoutePage } from '../../map/RoutePage';
import { useLeaveScreen } from '../../navigation/useLeaveScreen';
import { FinishEarlyDialog } from '../FinishEarlyDialog';
import { useFinishWalk } from '../useFinishWalk';
import { useWalkLegs } from '../useWalkLegs';
import { createLegLines, createStopPins } from '../walkOverlays';
import { AutoPlaySwitch } from './AutoPlaySwitch';
import { StopPanel } from './StopPanel';

type WalkModeProps = { progress: WalkProgress };

export function WalkMode({ progress }: WalkModeProps): ReactNode {
  const leaveScreen = useLeaveScreen();
  const { database, speech } = useServices();
  const { currentIndex } = progress;
  const walk = applyLatestContent(progress.walk, useWalk(progress.walk.id).value);
  const legs = useWalkLegs(walk);
  const finishWalk = useFinishWalk(progress, leaveScreen);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);

  function moveToStop(stopIndex: number): void {
    const loadedPlaceId = usePlaybackStore.getState().track?.place.id;
    if (loadedPlaceId === walk.stops[currentIndex].id) closeStory(speech);
    void changeProgress(database, { currentIndex: stopIndex });
  }

  const nextLeg = legs.at(currentIndex);
  const lines = createLegLines(legs, currentIndex);
  const framedPositions = [
    ...walk.stops.slice(currentIndex, currentIndex + 2),
    ...lines.filter(({ kind }) => kind === 'route').flatMap((line) => line.positions),
  ];
  return (
    <RoutePage
      map={{ pins: createStopPins(walk.stops, currentIndex), lines, framedPositions }}
      topBar={
        <>
          <RoundButton
            icon="x"
            accessibilityLabel={formatMessage('walk.leave')}
            onPress={leaveScreen}
          />
          <AutoPlaySwitch />
        </>
      }
      footer={
        <>
          <View className="flex-1">
            <PillButton
              variant="outlined"
              label={formatMessage('walk.previous')}
              isDisabled={currentIndex === 0}
              onPress={() => moveToStop(currentIndex - 1)}
            />
          </View>
          <View className="flex-1">
            {nextLeg ? (
              <PillButton
                label={formatMessage('walk.next')}
                onPress={() => moveToStop(currentIndex + 1)}
              />
            ) : (
              <PillButton icon="check" label={formatMessage('walk.finish')} onPress={finishWalk} />
            )}
          </View>
        </>
      }
    >
      <StopPanel
        key={currentIndex}
        progress={{ ...progress, walk }}
        nextLeg={nextLeg}
        onFinishEarly={() => setIsConfirmingFinish(true)}
      />
      <FinishEarlyDialog
        isOpen={isConfirmingFinish}
        onFinish={finishWalk}
        onClose={() => setIsConfirmingFinish(false)}
      />
    </RoutePage>
  );
}
