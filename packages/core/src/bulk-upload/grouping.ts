import { groupItems } from "../collections";
import { MAX_PHOTOS_PER_LOT } from "../entities/photo";
import {
  advanceNextLotNumber,
  compareLotNumbers,
  findFreeLotNumber,
} from "../lot-number";
import { type LotFilename, parseLotFilename } from "./lot-filename";
import type {
  GroupablePhoto,
  GroupedPhoto,
  GroupingMode,
  GroupingOptions,
  PhotoGroup,
} from "./types";

export const DEFAULT_GAP_SECONDS = 60;

type AnnotatedPhoto = GroupedPhoto & { lotFilename: LotFilename | null };
/** Consecutive photos, before moves and removals. `id` is that of the first. */
type Segment = { id: string; photos: AnnotatedPhoto[]; hasMarker: boolean };

export function suggestGroupingMode(
  photos: readonly GroupablePhoto[],
  hasMarkers: boolean,
): GroupingMode {
  const namedCount = photos.filter(({ name, capturedAtMs }) => {
    const filename = parseLotFilename(name);
    // Capture times outrank a descriptive name, which a whole shoot may share.
    return filename?.position && (filename.lotNumber || capturedAtMs === null);
  }).length;
  if (namedCount > 0 && namedCount >= photos.length / 2) return "filenames";
  return hasMarkers ? "markers" : "gap";
}

function annotatePhoto(
  { id, name, capturedAtMs }: GroupablePhoto,
  options: GroupingOptions,
): AnnotatedPhoto {
  const { marker = options.detectedMarkers[id] ?? null, ...adjustment } =
    options.adjustments[id] ?? {};
  return {
    ...adjustment,
    id,
    name,
    capturedAtMs,
    marker,
    isIncluded:
      !adjustment.isRemoved &&
      (marker === null || adjustment.isMarkerKept === true),
    lotFilename: options.mode === "filenames" ? parseLotFilename(name) : null,
  };
}

function compareLotFilenames(
  left: LotFilename | null,
  right: LotFilename | null,
): number {
  if (!left || !right) return Number(!left) - Number(!right);
  return (
    compareLotNumbers(left.baseName, right.baseName) ||
    left.position - right.position
  );
}

function isSegmentStart(
  photo: AnnotatedPhoto,
  currentSegment: Segment,
  { mode, gapSeconds, untimedGroupSize }: GroupingOptions,
): boolean {
  const previous = currentSegment.photos.at(-1) ?? photo;
  // A marker always applies to the photo after it.
  if (previous.marker && !photo.marker) return false;
  if (photo.startsGroup !== undefined) return photo.startsGroup;
  if (photo.marker) return true;
  if (photo.lotFilename || previous.lotFilename)
    return photo.lotFilename?.baseName !== previous.lotFilename?.baseName;
  if (photo.capturedAtMs === null && previous.capturedAtMs === null)
    return (
      !currentSegment.hasMarker &&
      currentSegment.photos.length >= untimedGroupSize
    );
  if (photo.capturedAtMs === null || previous.capturedAtMs === null)
    return true;
  if (mode === "markers" && currentSegment.hasMarker) return false;
  return photo.capturedAtMs - previous.capturedAtMs > gapSeconds * 1000;
}

function splitIntoSegments(
  photos: readonly AnnotatedPhoto[],
  options: GroupingOptions,
): Segment[] {
  const segments: Segment[] = [];
  for (const photo of photos) {
    const segment = segments.at(-1);
    if (segment && !isSegmentStart(photo, segment, options))
      segment.photos.push(photo);
    else
      segments.push({
        id: photo.id,
        photos: [photo],
        hasMarker: photo.marker !== null,
      });
  }
  return segments;
}

/** Returns the final photos of each segment, by segment id. Moved photos go last. */
function applyMovesAndRemovals(
  segments: readonly Segment[],
): Map<string | undefined, GroupedPhoto[]> {
  const segmentIds = new Map(
    segments.flatMap(({ id, photos }) =>
      photos.map(photo => [photo.id, id] as const),
    ),
  );
  const photos = segments
    .flatMap(segment => segment.photos)
    .filter(photo => !photo.isRemoved);
  return groupItems(
    [
      ...photos.filter(photo => !photo.targetPhotoId),
      ...photos.filter(photo => photo.targetPhotoId),
    ],
    photo => segmentIds.get(photo.targetPhotoId ?? photo.id),
  );
}

function findExplicitLotNumber(
  { photos }: Segment,
  { existingPhotoCounts }: GroupingOptions,
): string | undefined {
  // A manual split asks for a new lot, whatever the filenames say.
  const filename = photos[0]?.startsGroup ? null : photos[0]?.lotFilename;
  const filenameLotNumber =
    filename && existingPhotoCounts.has(filename.baseName)
      ? filename.baseName
      : filename?.lotNumber;
  return (
    photos.find(photo => photo.lotNumber)?.lotNumber ??
    photos.find(photo => photo.marker)?.marker ??
    filenameLotNumber ??
    undefined
  );
}

/** Sorts photos into numbered lots. `sortedPhotos` must be in capture order. */
export function groupPhotos(
  sortedPhotos: readonly GroupablePhoto[],
  options: GroupingOptions,
): PhotoGroup[] {
  const segments = splitIntoSegments(
    sortedPhotos
      .map(photo => annotatePhoto(photo, options))
      .sort((left, right) =>
        compareLotFilenames(left.lotFilename, right.lotFilename),
      ),
    options,
  );
  const photosBySegmentId = applyMovesAndRemovals(segments);
  const explicitNumbers = segments.flatMap(
    segment => findExplicitLotNumber(segment, options) ?? [],
  );
  const photoCounts = new Map(options.existingPhotoCounts);
  const groups: PhotoGroup[] = [];
  let { nextLotNumber } = options;
  let boundaryIds: string[] = [];

  for (const segment of segments) {
    boundaryIds.push(segment.id);
    const photos = photosBySegmentId.get(segment.id);
    if (!photos) continue;

    const explicitNumber = findExplicitLotNumber(segment, options);
    const lotNumber =
      explicitNumber ?? findFreeLotNumber(nextLotNumber, explicitNumbers);
    const includedCount = photos.filter(photo => photo.isIncluded).length;
    const totalCount = (photoCounts.get(lotNumber) ?? 0) + includedCount;
    groups.push({
      id: segment.id,
      boundaryIds,
      lotNumber,
      isProvisional: explicitNumber === undefined,
      isAddition: photoCounts.has(lotNumber),
      photos,
      includedCount,
      excessCount: Math.max(0, totalCount - MAX_PHOTOS_PER_LOT),
    });
    if (includedCount > 0) photoCounts.set(lotNumber, totalCount);
    nextLotNumber = advanceNextLotNumber(nextLotNumber, lotNumber);
    boundaryIds = [];
  }
  return groups;
}
