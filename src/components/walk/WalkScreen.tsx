import type { ReactNode } from 'react';

import { readWalkProgress } from '@/database/walkProgressRepository';
import { applyLatestContent } from '@/domain/walkProgress';
import { useLocalQuery } from '@/hooks/localData';
import { useWalk } from '@/hooks/useWalk';

import { RouteSections } from './RouteSections';
import { StartButtons } from './StartButtons';
import { WalkIntroduction } from './WalkIntroduction';
import { DownloadRow } from '../download/DownloadRow';
import { PendingRecordPage } from '../feedback/PendingRecordPage';
import { PhotoGallery } from '../gallery/PhotoGallery';
import { DetailPage } from '../navigation/DetailPage';
import { MissingRouteScreen } from '../navigation/MissingRouteScreen';
import { SharePlanButton } from '../plan/SharePlanButton';

type WalkScreenProps = { walkId: string };

export function WalkScreen({ walkId }: WalkScreenProps): ReactNode {
  const { value: latestWalk, plan, error, retry } = useWalk(walkId);
  const { data: progress, isPending } = useLocalQuery(['walkProgress', walkId], (database) =>
    readWalkProgress(database, walkId),
  );
  const activeProgress = progress?.state === 'inProgress' ? progress : undefined;
  const walk = activeProgress ? applyLatestContent(activeProgress.walk, latestWalk) : latestWalk;

  if (plan === null) return <MissingRouteScreen />;
  if (!walk || isPending) return <PendingRecordPage error={error} onRetry={retry} />;
  return (
    <DetailPage
      title={walk.title}
      actions={plan && <SharePlanButton plan={plan} isOverPhoto />}
      header={<PhotoGallery gallery={walk} category="walk" />}
      footer={<StartButtons walk={latestWalk ?? walk} state={progress?.state} />}
    >
      <WalkIntroduction walk={walk} isFinished={progress?.state === 'finished'} />
      <DownloadRow kind="walk" id={walkId} title={walk.title} />
      <RouteSections walk={walk} plan={plan} currentIndex={activeProgress?.currentIndex} />
    </DetailPage>
  );
}
