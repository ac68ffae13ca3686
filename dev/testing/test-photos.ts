import sharp from "sharp";

import { renderMarkerCard } from "@lotwright/core/markers/marker-cards";

const FIRST_CAPTURE_MS = Date.UTC(2026, 4, 1, 10);
const TABLE_COLOR = "#8a6f52";

export function formatExifTime(seconds: number): string {
  return new Date(FIRST_CAPTURE_MS + seconds * 1000)
    .toISOString()
    .slice(0, 19)
    .replaceAll("-", ":")
    .replace("T", " ");
}

/** Returns `image` as a JPEG whose EXIF time is `seconds` after a fixed start. */
export function addCaptureTime(
  image: Buffer,
  seconds: number,
): Promise<Buffer> {
  return sharp(image)
    .withExif({ IFD2: { DateTimeOriginal: formatExifTime(seconds) } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function renderEmptyScene(): Promise<Buffer> {
  return sharp({
    create: { width: 1600, height: 1200, channels: 3, background: TABLE_COLOR },
  })
    .jpeg()
    .toBuffer();
}

/** Renders `svg` as a slightly blurred card that lies tilted on a table. */
async function renderCardScene(svg: string, tiltDegrees = 0): Promise<Buffer> {
  const card = await sharp(Buffer.from(svg))
    .rotate(tiltDegrees, { background: TABLE_COLOR })
    .blur(1.2)
    .toBuffer();
  return sharp(await renderEmptyScene())
    .composite([{ input: card }])
    .jpeg()
    .toBuffer();
}

export function renderMarkerScene(
  lotNumber: string,
  tiltDegrees = 0,
): Promise<Buffer> {
  return renderCardScene(renderMarkerCard(lotNumber).markup, tiltDegrees);
}

/** Renders a card that has `text` and no QR code. */
export function renderTextScene(text: string, fontSize = 150): Promise<Buffer> {
  return renderCardScene(
    `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400">
      <rect width="800" height="400" fill="white"/>
      <text x="400" y="250" text-anchor="middle" font-family="sans-serif" font-size="${fontSize}">${text}</text>
    </svg>`,
  );
}
