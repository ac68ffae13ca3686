import { COMPANY_SCOPE, entityRecordSchema } from "@lotwright/core/entities";
import type { ChangeEvent } from "@lotwright/core/realtime";
import type { RowWrite } from "@/api/db/company-writer";

// These keep the event under NOTIFY's payload limit of 8,000 bytes.
const MAX_SCOPE_COUNT = 100;
const MAX_RECORD_COUNT = 16;
const MAX_RECORD_BYTES = 7500;

/** Describes a transaction's `writes` to devices. */
export function buildChangeEvent(writes: RowWrite[]): ChangeEvent {
  const type = "entity.changed";
  const scopes = [...new Set(writes.flatMap(write => write.scopes))];
  if (scopes.length > MAX_SCOPE_COUNT) return { type, scopes: null };

  const isWithinOneAuction = scopes.length === 1 && scopes[0] !== COMPANY_SCOPE;
  if (!isWithinOneAuction || writes.length > MAX_RECORD_COUNT)
    return { type, scopes };

  // Parsing drops the columns that stay on the server.
  const records = writes.map(write => entityRecordSchema.parse(write));
  return Buffer.byteLength(JSON.stringify(records)) <= MAX_RECORD_BYTES
    ? { type, scopes, records }
    : { type, scopes };
}
