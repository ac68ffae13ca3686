import { hash } from "node:crypto";
import { win32 } from "node:path";

import { parseLotFilename } from "@lotwright/core/bulk-upload/lot-filename";
import { groupItems } from "@lotwright/core/collections";
import { MAX_PHOTOS_PER_LOT } from "@lotwright/core/entities/photo";
import { compareNaturally } from "@lotwright/core/lot-number";
import { formatCount } from "@lotwright/core/text";

import type { ImportPlan, ImportTarget } from "../plan";
import type { LotRecord } from "./lot-records";

type PhotoPlan = Pick<ImportPlan, "photos" | "problems" | "notes">;

export function isImageUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** `win32.basename` accepts both path separators. */
function normalizeFilename(path: string): string {
  return win32.basename(path).normalize().toLowerCase();
}

function getFingerprint(source: string): string {
  return `import:${hash("sha256", source).slice(0, 32)}`;
}

/** Sorts "12.jpg" before "12_2.jpg" before "12_10.jpg". */
function compareFilenames(left: string, right: string): number {
  return compareNaturally(win32.parse(left).name, win32.parse(right).name);
}

/** Matches each row to its URLs and named files, or else to the files named after its lot. */
export function planPhotos(
  records: LotRecord[],
  imageNames: string[],
  target: ImportTarget,
): PhotoPlan {
  const namesByKey = new Map(
    imageNames.map(name => [normalizeFilename(name), name]),
  );
  const namesByLotNumber = groupItems(
    imageNames.toSorted(compareFilenames),
    name => parseLotFilename(name)?.baseName,
  );
  const photosByLotId = groupItems(target.photos, photo => photo.lotId);
  const unmatchedNames = new Set(imageNames);
  const { photos, problems, notes }: PhotoPlan = {
    photos: [],
    problems: [],
    notes: [],
  };
  let missingFileCount = 0;
  let skippedLotCount = 0;

  for (const { rowNumber, lotNumber, imageReferences } of records) {
    const listedSources = imageReferences.flatMap(reference =>
      isImageUrl(reference)
        ? reference
        : (namesByKey.get(normalizeFilename(reference)) ?? []),
    );
    const sources = [
      ...new Set(
        listedSources.length > 0
          ? listedSources
          : namesByLotNumber.get(lotNumber),
      ),
    ];
    for (const source of sources) unmatchedNames.delete(source);

    const rowPhotos = sources.slice(0, MAX_PHOTOS_PER_LOT).map(source => ({
      rowNumber,
      lotNumber,
      source,
      fingerprint: getFingerprint(source),
    }));
    const lotId = target.lotsByNumber.get(lotNumber)?.id ?? "";
    const storedFingerprints =
      photosByLotId.get(lotId)?.map(photo => photo.fingerprint) ?? [];
    // A photo from another source could be the same picture, which must not be duplicated.
    if (
      storedFingerprints.some(
        fingerprint =>
          !rowPhotos.some(photo => photo.fingerprint === fingerprint),
      )
    ) {
      if (sources.length > 0) skippedLotCount += 1;
      continue;
    }

    missingFileCount += imageReferences.length - listedSources.length;
    photos.push(
      ...rowPhotos.filter(
        photo => !storedFingerprints.includes(photo.fingerprint),
      ),
    );
    if (sources.length > MAX_PHOTOS_PER_LOT)
      problems.push({
        rowNumber,
        message: `Lot ${lotNumber} gets only its first ${MAX_PHOTOS_PER_LOT} photos`,
      });
  }

  for (const name of unmatchedNames)
    problems.push({
      rowNumber: null,
      message: `The photo ${name} matches no lot`,
    });
  if (missingFileCount > 0)
    notes.push(
      `The file names ${formatCount(missingFileCount, "photo")} that you did not add.`,
    );
  if (skippedLotCount > 0)
    notes.push(
      `No photos are added to ${formatCount(skippedLotCount, "lot that already has", "lots that already have")} others.`,
    );
  return { photos, problems, notes };
}
