import { and, eq } from "drizzle-orm";

import type { ApiInputs, ApiOutputs } from "@lotwright/core/contract";
import type { Folder } from "@lotwright/core/entities/library";
import { createApiError } from "@lotwright/core/errors";
import {
  findFreeFolderName,
  getFolderError,
  promoteChildFolders,
} from "@lotwright/core/library/folders";
import type { CompanyWriter } from "@/api/db/company-writer";
import { recordConflicts } from "@/api/db/conflicts";
import { folders, savedLots } from "@/api/db/schema/library";

import { assertFolderExists, resolveLiveFolderId } from "./queries";

/** The company lock serializes these checks, so concurrent moves cannot form a cycle. */
async function assertValidFolder(
  writer: CompanyWriter,
  candidate: Pick<Folder, "name" | "parentId"> & { id?: string },
): Promise<void> {
  await assertFolderExists(writer, candidate.parentId);
  const message = getFolderError(await writer.listRows("folder"), candidate);
  if (message) throw createApiError("CONFLICT", message);
}

export async function createFolder(
  writer: CompanyWriter,
  { id, name, parentId = null }: ApiInputs["folder"]["create"],
): Promise<Folder> {
  await assertValidFolder(writer, { name, parentId });
  return writer.insertRow("folder", { id, name, parentId });
}

export async function updateFolder(
  writer: CompanyWriter,
  { id, baseVersion, ...patch }: ApiInputs["folder"]["update"],
): Promise<ApiOutputs["folder"]["update"]> {
  const folder = await writer.getRow("folder", id);
  await assertValidFolder(writer, { ...folder, ...patch });
  const conflicts = await recordConflicts(writer, folder, patch, baseVersion);
  return { ...(await writer.updateRow("folder", folder, patch)), conflicts };
}

async function moveContentsUp(
  writer: CompanyWriter,
  folder: Folder,
): Promise<void> {
  for (const child of promoteChildFolders(
    await writer.listRows("folder"),
    folder,
  ))
    await writer.updateRow(
      "folder",
      await writer.getRow("folder", child.id),
      child,
    );
  for (const savedLot of await writer.listRows(
    "savedLot",
    eq(savedLots.folderId, folder.id),
  ))
    await writer.updateRow("savedLot", savedLot, { folderId: folder.parentId });
}

async function deleteContents(
  writer: CompanyWriter,
  folderId: string,
): Promise<void> {
  for (const savedLot of await writer.listRows(
    "savedLot",
    eq(savedLots.folderId, folderId),
  ))
    await writer.deleteRow("savedLot", savedLot);
  for (const child of await writer.listRows(
    "folder",
    eq(folders.parentId, folderId),
  )) {
    await deleteContents(writer, child.id);
    await writer.deleteRow("folder", child);
  }
}

export async function deleteFolder(
  writer: CompanyWriter,
  { id, contents }: ApiInputs["folder"]["delete"],
): Promise<Folder> {
  const folder = await writer.getRow("folder", id, { includeDeleted: true });
  if (contents === "delete") await deleteContents(writer, id);
  else await moveContentsUp(writer, folder);
  return writer.deleteRow("folder", folder);
}

/** Restores the rows that were deleted with the folder; they share its `deletedAt`. */
async function restoreContents(
  writer: CompanyWriter,
  folderId: string,
  deletedAt: string,
): Promise<void> {
  const deletedLots = await writer.listRows(
    "savedLot",
    and(eq(savedLots.folderId, folderId), eq(savedLots.deletedAt, deletedAt)),
    { includeDeleted: true },
  );
  for (const savedLot of deletedLots)
    await writer.updateRow("savedLot", savedLot, { deletedAt: null });

  const deletedChildren = await writer.listRows(
    "folder",
    and(eq(folders.parentId, folderId), eq(folders.deletedAt, deletedAt)),
    { includeDeleted: true },
  );
  for (const child of deletedChildren) {
    await writer.updateRow("folder", child, { deletedAt: null });
    await restoreContents(writer, child.id, deletedAt);
  }
}

export async function restoreFolder(
  writer: CompanyWriter,
  id: string,
): Promise<Folder> {
  const folder = await writer.getRow("folder", id, { includeDeleted: true });
  if (!folder.deletedAt) return folder;

  const parentId = await resolveLiveFolderId(writer, folder.parentId);
  const name = findFreeFolderName(await writer.listRows("folder"), {
    ...folder,
    parentId,
  });
  await restoreContents(writer, id, folder.deletedAt);
  return writer.updateRow("folder", folder, {
    name,
    parentId,
    deletedAt: null,
  });
}
