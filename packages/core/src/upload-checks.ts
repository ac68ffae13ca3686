import { groupItems } from "./collections";
import { getReviewStatus } from "./describing";
import type { Lot } from "./entities/lot";
import type { Photo } from "./entities/photo";
import { getCropRectangle } from "./photo-geometry";
import type { CatalogFormat } from "./platforms";
import { formatCount } from "./text";

export type UploadCheckName =
  | "longTitle"
  | "noTitle"
  | "noDescription"
  | "noEstimate"
  | "noStartingBid"
  | "lotNumber"
  | "noPhotos"
  | "extraPhotos"
  | "smallPhotos"
  | "pendingPhotos"
  | "unreviewedText"
  | "unreviewedCopy";

type UploadCheck = {
  name: UploadCheckName;
  /** Completes "1 lot has …" and "2 lots have …". */
  finding: string;
  isFailing: (lot: Lot, photos: Photo[]) => boolean;
};

export type FailedCheck = {
  name: UploadCheckName;
  message: string;
  lots: Lot[];
};

function getLongestEdge(photo: Photo): number {
  const { width, height } = getCropRectangle(photo, photo);
  return Math.max(width, height);
}

function listChecks(format: CatalogFormat): UploadCheck[] {
  const {
    maxTitleLength,
    maxPhotoCount,
    minPhotoEdge = 0,
    lotNumberRule,
  } = format;
  const isMissing = (
    lot: Lot,
    field: CatalogFormat["requiredFields"][number],
  ): boolean => format.requiredFields.includes(field) && !lot[field]?.trim();

  return [
    {
      name: "longTitle",
      finding: `a title over ${maxTitleLength} characters`,
      isFailing: lot => lot.title.length > maxTitleLength,
    },
    {
      name: "noTitle",
      finding: "no title",
      isFailing: lot => isMissing(lot, "title"),
    },
    {
      name: "noDescription",
      finding: "no description",
      isFailing: lot => isMissing(lot, "description"),
    },
    {
      name: "noEstimate",
      finding: "an estimate missing",
      isFailing: lot =>
        isMissing(lot, "estimateLow") || isMissing(lot, "estimateHigh"),
    },
    {
      name: "noStartingBid",
      finding: "no starting bid",
      isFailing: lot => isMissing(lot, "startingBid"),
    },
    {
      name: "lotNumber",
      finding: `a number that is not ${lotNumberRule?.description}`,
      isFailing: lot => lotNumberRule?.pattern.test(lot.lotNumber) === false,
    },
    {
      name: "noPhotos",
      finding: "no photos",
      isFailing: (_lot, photos) => photos.length === 0,
    },
    {
      name: "extraPhotos",
      finding: `over ${maxPhotoCount} photos; the rest are left out`,
      isFailing: (_lot, photos) => photos.length > maxPhotoCount,
    },
    {
      name: "smallPhotos",
      finding: "a photo that may be too small",
      isFailing: (_lot, photos) =>
        photos.some(
          photo => photo.storageKey && getLongestEdge(photo) < minPhotoEdge,
        ),
    },
    {
      name: "pendingPhotos",
      finding: "photos still uploading",
      isFailing: (_lot, photos) => photos.some(photo => !photo.storageKey),
    },
    {
      name: "unreviewedText",
      finding: "unreviewed AI text",
      isFailing: lot => lot.aiFields.length > 0 && !lot.isApproved,
    },
    {
      name: "unreviewedCopy",
      finding: "unreviewed text from the library",
      isFailing: lot => getReviewStatus(lot) === "libraryCopy",
    },
  ];
}

/** Lists what the platform of `format` would reject or cut. */
export function runUploadChecks(
  lots: readonly Lot[],
  photos: readonly Photo[],
  format: CatalogFormat,
): FailedCheck[] {
  const photosByLotId = groupItems(photos, photo => photo.lotId);
  return listChecks(format).flatMap(({ name, finding, isFailing }) => {
    const failingLots = lots.filter(lot =>
      isFailing(lot, photosByLotId.get(lot.id) ?? []),
    );
    if (failingLots.length === 0) return [];
    const subject = formatCount(failingLots.length, "lot has", "lots have");
    return [{ name, message: `${subject} ${finding}`, lots: failingLots }];
  });
}
