export type ImportSummary = {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  removedCount: number;
  skippedCountByReason: Map<string, number>;
};

/** Receives a line such as `rome.osm.pbf: 20000 places read`. */
export type ProgressListener = (message: string) => void;

export function createImportSummary(): ImportSummary {
  return {
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    removedCount: 0,
    skippedCountByReason: new Map(),
  };
}

export function countSkipped(summary: ImportSummary, reason: string, count = 1): void {
  summary.skippedCountByReason.set(reason, (summary.skippedCountByReason.get(reason) ?? 0) + count);
}

/** Formats the closing lines of a command; `recordType` is plural, such as `Places`. */
export function formatImportSummary(recordType: string, summary: ImportSummary): string {
  const skippedEntries = [...summary.skippedCountByReason];
  const skippedCount = skippedEntries.reduce((total, [, count]) => total + count, 0);
  return [
    `${recordType}: ${summary.addedCount} added, ${summary.updatedCount} updated, ` +
      `${summary.unchangedCount} unchanged, ${summary.removedCount} removed, ${skippedCount} skipped`,
    ...skippedEntries.map(([reason, count]) => `  skipped ${count}: ${reason}`),
  ].join('\n');
}
