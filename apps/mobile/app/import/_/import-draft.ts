import type { ImportPreview } from "@lotwright/core/contract/imports";
import type {
  ImportJob,
  ImportType,
} from "@lotwright/core/entities/import-job";
import type { ColumnMapping, Encoding } from "@lotwright/core/imports/fields";
import type { FormatName } from "@lotwright/core/platforms";
import { openBlob } from "@/lib/device/open-blob";
import type { PickedDocument } from "@/lib/device/pick-document";
import type { PickedFile } from "@/lib/device/picked-file";
import { getEngine } from "@/lib/session/workspace";

export type ImportDraft = {
  platform: FormatName;
  type: ImportType;
  /** Undefined creates an auction named `title`. */
  auctionId?: string;
  title: string;
  file?: PickedDocument;
  externalId: string;
  images: PickedFile[];
  encoding: Encoding;
  /** Undefined matches columns by their headers. */
  mapping?: ColumnMapping;
  shouldReplace: boolean;
};

export type DraftProps = {
  draft: ImportDraft;
  updateDraft: (patch: Partial<ImportDraft>) => void;
};

/** Returns the request's text fields. An empty one is not sent. */
export function getRequestFields(draft: ImportDraft): Record<string, string> {
  const { platform, type, auctionId = "", encoding } = draft;
  return {
    platform,
    type,
    auctionId,
    encoding,
    externalId: draft.file ? "" : draft.externalId.trim(),
    columns: draft.mapping?.map(field => `${field ?? ""},`).join("") ?? "",
    imageNames: draft.images.map(image => image.name).join("\n"),
    existingValues: draft.shouldReplace ? "replace" : "keep",
  };
}

async function postDraft<Output>(
  path: string,
  draft: ImportDraft,
  extraFields: Record<string, string> = {},
): Promise<Output> {
  const fields: Record<string, string | Blob> = Object.fromEntries(
    Object.entries({ ...getRequestFields(draft), ...extraFields }).filter(
      ([, value]) => value,
    ),
  );
  if (draft.file) fields.file = await openBlob(draft.file.uri);
  return getEngine().adapters.transport.postMultipart(path, fields);
}

export async function fetchPreview(draft: ImportDraft): Promise<ImportPreview> {
  await getEngine().flushOutbox();
  return postDraft("/imports/preview", draft);
}

export function queueImport(
  importId: string,
  draft: ImportDraft,
): Promise<ImportJob> {
  return postDraft("/imports", draft, {
    id: importId,
    title: draft.title.trim(),
  });
}

export async function stageImage(
  importId: string,
  image: PickedFile,
): Promise<void> {
  await getEngine().adapters.transport.postMultipart("/import-images", {
    uploadKey: importId,
    filename: image.name,
    file: await openBlob(image.getUri()),
  });
}
