import { describe, expect, test } from "vitest";

import { RENDITION_EDGES } from "@lotwright/core/media";
import { rotateEdit } from "@lotwright/core/photo-geometry";
import {
  createCoordinateImage,
  EXIF_ORIENTATIONS,
  measureRegionError,
} from "@lotwright/dev/testing/coordinate-image";

import { renderJpeg } from "./render";

// Wide enough that the model's input, the preview, is resized too.
const CROP = { x: 0.1, y: 0.15, w: 0.88, h: 0.4 };

describe.each(EXIF_ORIENTATIONS)("EXIF orientation %i", orientation => {
  test.each([0, 90, 180, 270])(
    "every rendition shows the cropped region at rotation %i",
    async rotation => {
      const master = await createCoordinateImage(orientation);
      const edit = rotateEdit({ rotation: 0, crop: CROP }, rotation);
      for (const [size, maxEdge] of Object.entries(RENDITION_EDGES)) {
        const rendition = await renderJpeg(master, edit, maxEdge);
        expect(
          await measureRegionError(rendition, CROP, rotation),
          size,
        ).toBeLessThan(0.02);
      }
    },
  );
});
