/** Markers start a lot in every mode. In "markers" mode, no time gap ends their lot. */
export type GroupingMode = "gap" | "markers" | "filenames";

export type GroupablePhoto = {
  id: string;
  name: string;
  capturedAtMs: number | null;
};

/** The user's overrides for one photo. They outrank every automatic rule. */
export type PhotoAdjustment = {
  /** True splits before the photo, and false joins it to the previous group. */
  startsGroup?: boolean;
  /** The number of the group that the photo is sorted into. */
  lotNumber?: string;
  /** Moves the photo to the group that this other photo is sorted into. */
  targetPhotoId?: string;
  /** A lot number marks the photo as a marker, and null unmarks it. */
  marker?: string | null;
  isMarkerKept?: boolean;
  isRemoved?: boolean;
};

/** Keyed by photo id, so that they still apply after a regrouping. */
export type Adjustments = Readonly<Record<string, PhotoAdjustment>>;

export type GroupingOptions = {
  mode: GroupingMode;
  gapSeconds: number;
  /** The photos per lot where no capture time, marker or filename separates them. */
  untimedGroupSize: number;
  /** Lot numbers read from QR codes and cards, by photo id. */
  detectedMarkers: Readonly<Record<string, string>>;
  adjustments: Adjustments;
  nextLotNumber: number;
  /** The photo count of each lot in the auction, by lot number. */
  existingPhotoCounts: ReadonlyMap<string, number>;
};

export type GroupedPhoto = GroupablePhoto &
  PhotoAdjustment & {
    marker: string | null;
    /** False for a removed photo, and for a marker that is not kept. */
    isIncluded: boolean;
  };

export type PhotoGroup = {
  /** The id of the photo that starts the group, even if it was moved or removed. */
  id: string;
  /** The ids of the photos whose group starts separate it from the previous group. */
  boundaryIds: string[];
  lotNumber: string;
  /** True if no marker, filename or user chose the number. */
  isProvisional: boolean;
  /** True if the auction or an earlier group already has the lot. */
  isAddition: boolean;
  photos: GroupedPhoto[];
  includedCount: number;
  /** The number of photos by which the lot would exceed its limit. */
  excessCount: number;
};
