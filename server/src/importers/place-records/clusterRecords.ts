import { comparePrecedence, isCompleteRecord, type StoredRecord } from './placeRecord';
import { listMatches, type RecordMatch } from './recordMatches';
import type { SourceKind } from '../../sourceKinds';

/** The records of one place. */
type Cluster = StoredRecord[];

function canBeListed(record: StoredRecord): boolean {
  return !record.isRetired && isCompleteRecord(record);
}

function haveSourceKind(clusters: Cluster[], sourceKind: SourceKind): boolean {
  return clusters.every((cluster) =>
    cluster.some((record) => record.sourceKind === sourceKind && isCompleteRecord(record)),
  );
}

function haveDifferentWikidataIds(clusters: Cluster[]): boolean {
  const [firstIds, secondIds] = clusters.map((cluster) =>
    cluster.flatMap(({ wikidataId }) => wikidataId ?? []),
  );
  return (
    firstIds.length > 0 && secondIds.length > 0 && !firstIds.some((id) => secondIds.includes(id))
  );
}

function canMerge({ first, second }: RecordMatch, clusters: Cluster[]): boolean {
  if (first.id === second.id) return true;
  if (haveDifferentWikidataIds(clusters)) return false;
  // An article, a correction or a retired record joins one place; it never merges two.
  const areBothListed = clusters.every((cluster) => cluster.some(canBeListed));
  if (areBothListed && !(canBeListed(first) && canBeListed(second))) return false;
  // Only OpenStreetMap itself can show that two of its objects are one place.
  if (first.sourceKind === 'osm' && second.sourceKind === 'osm') {
    return !haveSourceKind(clusters, 'guide');
  }
  return !(['osm', 'guide', 'modelGuide'] as const).some((kind) => haveSourceKind(clusters, kind));
}

/** Groups `records` by place, each group in order of precedence. Their order has no effect. */
export function clusterRecords(records: StoredRecord[]): Cluster[] {
  const clusterByRecord = new Map<StoredRecord, Cluster>();
  const getCluster = (record: StoredRecord): Cluster => clusterByRecord.get(record) ?? [record];
  for (const match of listMatches(records)) {
    const clusters = [getCluster(match.first), getCluster(match.second)];
    if (clusters[0] === clusters[1] || !canMerge(match, clusters)) continue;
    const mergedCluster = clusters.flat().sort(comparePrecedence);
    for (const record of mergedCluster) clusterByRecord.set(record, mergedCluster);
  }
  return [...new Set(records.map(getCluster))];
}
