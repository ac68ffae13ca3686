/** How long a deleted row can be restored before it is purged. */
export const RETENTION_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the timestamp before which tombstones are purged. */
export function getPurgeCutoff(): string {
  return new Date(Date.now() - RETENTION_DAYS * DAY_MS).toISOString();
}

export function getRemainingDays(deletedAt: string): number {
  const elapsedMs = Math.max(0, Date.now() - Date.parse(deletedAt));
  return Math.max(0, RETENTION_DAYS - Math.floor(elapsedMs / DAY_MS));
}
