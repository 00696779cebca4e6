import { router } from 'expo-router';

import { resumeWalkProgress, updateWalkProgress } from '@/database/walkProgressRepository';
import type { WalkProgress } from '@/domain/walkProgress';
import { useLocalMutation } from '@/hooks/localData';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { showSnackbar } from '@/store/snackbarStore';
import { recordUsage } from '@/store/usageStore';

/**
 * Returns a function that stores the walk as finished and, if that succeeds, offers Undo and calls
 * `onFinished`.
 */
export function useFinishWalk(progress: WalkProgress, onFinished?: () => void): () => void {
  const { id, title } = progress.walk;
  const { mutate: resumeWalk } = useLocalMutation(async (database) => {
    await resumeWalkProgress(database, id);
    router.navigate(`/walk-mode/${id}`);
  });
  const { mutate: finishWalk } = useLocalMutation(async (database) => {
    await updateWalkProgress(database, { ...progress, state: 'finished' });
    recordUsage('walkFinished');
    showSnackbar(formatMessage('walk.finishedNotice', { title: isolateText(title) }), {
      label: formatMessage('common.undo'),
      onPress: () => resumeWalk(),
    });
  });
  return () => finishWalk(undefined, { onSuccess: onFinished });
}
