import type { CropShape } from "@lotwright/core/crop/shapes";
import { createPersistedStore } from "@/lib/persisted-store";

export const useCropPreferences = createPersistedStore<{ shape: CropShape }>(
  "crop",
  { shape: "Free" },
);
