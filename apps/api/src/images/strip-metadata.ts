const MARKER_LENGTH = 2;
const START_OF_SCAN = 0xffda;
const ADOBE_SEGMENT = 0xffee;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

/** SOF0, DHT, DQT and DRI: what a baseline decoder needs before the scan. */
const DECODER_SEGMENTS = [0xffc0, 0xffc4, 0xffdb, 0xffdd];
const FIRST_METADATA_SEGMENT = 0xffe0;

/** SOI and a JFIF 1.1 segment without a thumbnail. */
const JFIF_HEADER = Buffer.from(
  "ffd8ffe000104a46494600010100000100010000",
  "hex",
);

/**
 * Returns a baseline JPEG's chunks without metadata segments or trailing data,
 * either of which can hold a GPS position. Null means that it must be re-encoded.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer[] | null {
  const segments: Buffer[] = [JFIF_HEADER];
  let offset = MARKER_LENGTH;
  while (offset + 2 * MARKER_LENGTH <= jpeg.length) {
    const marker = jpeg.readUInt16BE(offset);
    if (marker === START_OF_SCAN) {
      const endIndex = jpeg.indexOf(END_OF_IMAGE, offset);
      if (endIndex < 0) return null;
      return [
        Buffer.concat(segments),
        jpeg.subarray(offset, endIndex + MARKER_LENGTH),
      ];
    }

    const endOffset =
      offset + MARKER_LENGTH + jpeg.readUInt16BE(offset + MARKER_LENGTH);
    if (DECODER_SEGMENTS.includes(marker))
      segments.push(jpeg.subarray(offset, endOffset));
    // An Adobe segment selects the color transform, so it cannot be dropped.
    else if (marker < FIRST_METADATA_SEGMENT || marker === ADOBE_SEGMENT)
      return null;
    offset = endOffset;
  }
  return null;
}
