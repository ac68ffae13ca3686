import JSZip from "jszip";
import { filetypeextension } from "magic-bytes.js";

import { buildFilename } from "@lotwright/core/text";
import type { PendingChange } from "@/lib/sync/pending-change";
import type { RowStorage, SyncAdapters } from "@/lib/sync/sync-adapters";

/** JSZip builds an archive in memory, so a long day's photos go into several. */
const MAX_ARCHIVE_BYTES = 100 * 1024 * 1024;

type Storage = Pick<
  SyncAdapters,
  "outboxStorage" | "rowStorage" | "fileStorage"
>;
type FieldsById = Map<unknown, Record<string, unknown>>;

/** Includes the fields of refused changes, which a replica would roll back. */
async function loadRowFields(
  rowStorage: RowStorage,
  changes: PendingChange[],
): Promise<FieldsById> {
  const fieldsById: FieldsById = new Map();
  for (const scope of Object.keys(await rowStorage.loadCursors())) {
    for (const { row } of await rowStorage.loadScope(scope))
      fieldsById.set(row.id, row);
  }
  for (const { entityId, patch, localPatch } of changes)
    fieldsById.set(entityId, {
      ...fieldsById.get(entityId),
      ...patch,
      ...localPatch,
    });
  return fieldsById;
}

function getPathPrefix(fieldsById: FieldsById, photoId: string): string {
  const lot = fieldsById.get(fieldsById.get(photoId)?.lotId);
  const auction = fieldsById.get(lot?.auctionId);
  const lotName = String(lot?.lotNumber ?? "photo").replace(/[^\w-]/g, "-");
  return `${buildFilename(String(auction?.title ?? ""), "photos")}/${lotName}`;
}

/** Zips the originals of queued and refused uploads as `<auction>/<lot>_<index>.<type>`. */
export async function archiveWaitingPhotos(
  { outboxStorage, rowStorage, fileStorage }: Storage,
  saveArchive: (
    bytes: Uint8Array<ArrayBuffer>,
    filename: string,
  ) => Promise<void>,
): Promise<void> {
  const changes = (await outboxStorage.loadChanges()).sort(
    (left, right) => left.sequence - right.sequence,
  );
  const fieldsById = await loadRowFields(rowStorage, changes);
  const uploads = changes.filter(change => change.operation === "upload");
  const countsByPrefix = new Map<string, number>();
  let archive = { zip: new JSZip(), byteCount: 0, partNumber: 1 };

  for (const upload of uploads) {
    const file = await fileStorage.readFile(upload.entityId);
    if (file) {
      const bytes = new Uint8Array(await file.arrayBuffer());
      const prefix = getPathPrefix(fieldsById, upload.entityId);
      const photoNumber = (countsByPrefix.get(prefix) ?? 0) + 1;
      const [extension = "jpeg"] = filetypeextension(bytes);
      countsByPrefix.set(prefix, photoNumber);
      archive.zip.file(`${prefix}_${photoNumber}.${extension}`, bytes);
      archive.byteCount += bytes.length;
    }
    if (
      archive.byteCount >= MAX_ARCHIVE_BYTES ||
      (upload === uploads.at(-1) && archive.byteCount > 0)
    ) {
      const buffer = await archive.zip.generateAsync({ type: "arraybuffer" });
      await saveArchive(
        new Uint8Array(buffer),
        `waiting-photos-${archive.partNumber}.zip`,
      );
      archive = {
        zip: new JSZip(),
        byteCount: 0,
        partNumber: archive.partNumber + 1,
      };
    }
  }
}
