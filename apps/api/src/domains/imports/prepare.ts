import type {
  ImportPreview,
  ImportRequest,
} from "@lotwright/core/contract/imports";
import { createApiError } from "@lotwright/core/errors";
import { getFileHelp } from "@lotwright/core/imports/fields";
import { sanitizeText } from "@lotwright/core/text";
import type { CompanyReader } from "@/api/db/company-reader";
import type { Services } from "@/api/services";

import { planCatalog } from "./catalog/plan-catalog";
import { type ImportInput, type ImportPlan, loadTarget } from "./plan";
import { planSale } from "./sale/plan-sale";
import { getMappingError } from "./table/headers";
import { readTable } from "./table/table";

const SAMPLE_ROW_COUNT = 5;
const MAX_LISTED_COUNT = 20;
const MAX_EXAMPLE_LENGTH = 40;

async function readSource(
  feeds: Services["feeds"],
  { file, externalId, platform, type }: ImportRequest,
): Promise<Buffer> {
  if (file) return Buffer.from(await file.arrayBuffer());
  if (!externalId)
    throw createApiError("BAD_REQUEST", "Choose a file or enter an auction ID");

  const feed = platform === "standard" ? null : feeds[platform];
  if (!feed)
    throw createApiError(
      "NOT_CONFIGURED",
      `Importing by auction ID is not set up on your server. ${getFileHelp(platform, type)}`,
    );
  return feed.fetchTable(externalId, type);
}

export async function readImportInput(
  feeds: Services["feeds"],
  request: ImportRequest,
): Promise<ImportInput> {
  const { type, auctionId, externalId, imageNames = "" } = request;
  if (type !== "auction" && !auctionId)
    throw createApiError(
      "BAD_REQUEST",
      "Choose the auction that this file belongs to",
    );

  return {
    type,
    auctionId,
    externalId,
    table: await readTable(await readSource(feeds, request), request),
    imageNames: sanitizeText(imageNames).split(/\r?\n/).filter(Boolean),
    shouldReplace: request.existingValues === "replace",
  };
}

export async function planImport(
  reader: CompanyReader,
  input: ImportInput,
): Promise<ImportPlan> {
  const target = await loadTarget(reader, input.auctionId);
  return input.type === "auction"
    ? planCatalog(input, target)
    : planSale(input, target);
}

function listSheetNotes([firstName, ...skippedNames]: string[]): string[] {
  if (skippedNames.length === 0) return [];
  return [
    `Only the sheet “${firstName}” is read. Skipped sheets: ${skippedNames.join(", ")}. To import one of those, save it as its own file.`,
  ];
}

export async function previewImport(
  reader: CompanyReader,
  input: ImportInput,
): Promise<ImportPreview> {
  const { table } = input;
  const mappingError = getMappingError(table.mapping, input.type);
  const plan = await planImport(
    reader,
    mappingError
      ? { ...input, imageNames: [], table: { ...table, rows: [] } }
      : input,
  );

  const columns = table.headers.map((header, index) => ({
    header: header || `Column ${index + 1}`,
    example:
      table.rows
        .find(({ cells }) => cells[index])
        ?.cells[index]?.slice(0, MAX_EXAMPLE_LENGTH)
        .replace(/\s+/g, " ") ?? "",
    field: table.mapping[index] ?? null,
  }));
  const skippedHeaders = columns
    .filter(column => column.example && !column.field)
    .map(column => column.header);
  const columnNotes =
    skippedHeaders.length > 0
      ? [`Skipped columns: ${skippedHeaders.join(", ")}.`]
      : [];

  return {
    columns,
    mappingError,
    lotCount: plan.acceptedRows.length,
    problemCount: plan.problems.length,
    replacementCount: plan.replacements.length,
    statistics: plan.statistics,
    notes: [...listSheetNotes(table.sheetNames), ...plan.notes, ...columnNotes],
    sampleRows: plan.acceptedRows.slice(0, SAMPLE_ROW_COUNT),
    problems: plan.problems.slice(0, MAX_LISTED_COUNT),
    replacements: plan.replacements.slice(0, MAX_LISTED_COUNT),
  };
}
