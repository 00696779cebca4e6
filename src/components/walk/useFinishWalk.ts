import { updateWalkProgress } from '@/database/walkProgressRepository';
import type { WalkProgress } from '@/domain/walkProgress';
import { useLocalMutation } from '@/hooks/localData';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { showSnackbar } from '@/store/snackbarStore';
import { recordUsage } from '@/store/usageStore';

/** Returns a function that stores the walk as finished and, if that succeeds, calls `onFinished`. */
export function useFinishWalk(progress: WalkProgress, onFinished?: () => void): () => void {
  const { mutate } = useLocalMutation(async (database) => {
    await updateWalkProgress(database, { ...progress, state: 'finished' });
    recordUsage('walkFinished');
    showSnackbar(formatMessage('walk.finishedNotice', { title: isolateText(progress.walk.title) }));
  });
  return () => mutate(undefined, { onSuccess: onFinished });
}
