import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Redirect, useFocusEffect, useNavigation } from 'expo-router';
import { type ReactNode, useCallback, useEffect } from 'react';
import { View } from 'react-native';

import { LOCAL_QUERY_KEY } from '@/hooks/localData';
import { useServices } from '@/services/servicesContext';
import { closeWalk, openWalk, useWalkStore } from '@/store/walkStore';

import { WalkMode } from './WalkMode';
import { ReadFailure } from '../../feedback/ReadFailure';
import { StackPage } from '../../navigation/StackPage';

type WalkModeScreenProps = { walkId: string };

/** Opens the walk while this screen is in the stack, and closes it when the user removes the screen. */
export function WalkModeScreen({ walkId }: WalkModeScreenProps): ReactNode {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const progress = useWalkStore((state) => state.progress);
  const {
    mutate: loadProgress,
    data: isInProgress,
    isError,
  } = useMutation({
    mutationFn: () => openWalk(database, walkId),
  });

  // A link can open another walk above this one, which replaces the progress in the store.
  useFocusEffect(useCallback(() => loadProgress(), [loadProgress]));

  // Unmounting does not mean leaving: it also happens when Android destroys the activity.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async () => {
        await closeWalk(database, walkId);
        await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
      }),
    [database, navigation, queryClient, walkId],
  );

  if (progress?.walk.id === walkId) return <WalkMode progress={progress} />;
  if (isInProgress === false) return <Redirect href={`/walk/${walkId}`} />;
  if (!isError) return <View className="flex-1 bg-background" />;
  return (
    <StackPage>
      <ReadFailure onRetry={loadProgress} />
    </StackPage>
  );
}
