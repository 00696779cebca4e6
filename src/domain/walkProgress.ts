import { formatMessage } from '@/i18n/formatMessage';
import type { Walk } from '@contract/walks';

/** A walk that was never started has no progress. */
export type WalkProgress = {
  /** The walk as it was when it started. */
  walk: Walk;
  currentIndex: number;
  /** The highest index of a stop at which Auto-play detected an arrival. */
  reachedIndex: number | null;
  state: 'inProgress' | 'finished';
};

/**
 * Returns `snapshot` with the texts and photos of `latest`, for example after a change of
 * language. The stops, their order and their positions stay those of `snapshot`.
 */
export function applyLatestContent(snapshot: Walk, latest: Walk | undefined): Walk {
  if (!latest) return snapshot;
  const { title, description, photos, cardPhotos, photoCredits } = latest;
  const stops = snapshot.stops.map((stop) => {
    const latestStop = latest.stops.find(({ id }) => id === stop.id);
    return latestStop ? { ...latestStop, lat: stop.lat, lng: stop.lng } : stop;
  });
  return { ...snapshot, title, description, photos, cardPhotos, photoCredits, stops };
}

export function describeProgress({ walk, currentIndex }: WalkProgress): string {
  return formatMessage('walk.progress', { current: currentIndex + 1, total: walk.stops.length });
}
