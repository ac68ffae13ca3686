import { compareNaturally } from "../lot-number";

const MINUTE_MS = 60_000;

export type CaptureTime = {
  /** The camera's clock reading, interpreted as if it were UTC. */
  wallClockMs: number;
  /** The clock's offset from UTC, if the file states it. */
  offsetMs: number | null;
};

function parseOffsetMs(offset: string): number | null {
  const utcMs = Date.parse(`1970-01-01T00:00:00${offset}`);
  return /^[+-]\d\d:\d\d$/.test(offset) && !Number.isNaN(utcMs) ? -utcMs : null;
}

/** Parses EXIF DateTimeOriginal with its SubSecTime and OffsetTime tags. */
export function parseCaptureTime(
  dateTime = "",
  subSecond = "",
  offset = "",
): CaptureTime | null {
  const match = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/.exec(dateTime);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const wholeSecondMs = Date.parse(`${year}-${month}-${day}T${time}Z`);
  // A camera whose clock was never set writes zeros.
  if (Number.isNaN(wholeSecondMs) || wholeSecondMs <= 0) return null;

  const fraction = Number.parseFloat(`0.${subSecond.trim()}`);
  return {
    wallClockMs: wholeSecondMs + Math.round(fraction * 1000),
    offsetMs: parseOffsetMs(offset),
  };
}

/** A time without an offset takes that of the nearest of `zonedTimes`, or else the device's. */
function resolveUtcMs(
  { wallClockMs, offsetMs }: CaptureTime,
  zonedTimes: readonly CaptureTime[],
): number {
  if (offsetMs !== null) return wallClockMs - offsetMs;

  const getDistance = (time: CaptureTime): number =>
    Math.abs(time.wallClockMs - wallClockMs);
  let nearestTime: CaptureTime | undefined;
  for (const time of zonedTimes) {
    if (!nearestTime || getDistance(time) < getDistance(nearestTime))
      nearestTime = time;
  }
  const deviceOffsetMs = -new Date(wallClockMs).getTimezoneOffset() * MINUTE_MS;
  return wallClockMs - (nearestTime?.offsetMs ?? deviceOffsetMs);
}

/** Adds `capturedAtMs`, and sorts by it and then by name. Files without a time come last. */
export function sortByCaptureTime<
  Photo extends { name: string; captureTime: CaptureTime | null },
>(photos: readonly Photo[]): (Photo & { capturedAtMs: number | null })[] {
  const zonedTimes = photos
    .flatMap(photo => photo.captureTime ?? [])
    .filter(time => time.offsetMs !== null);
  return photos
    .map(photo => ({
      ...photo,
      capturedAtMs: photo.captureTime
        ? resolveUtcMs(photo.captureTime, zonedTimes)
        : null,
    }))
    .sort(
      (left, right) =>
        (left.capturedAtMs ?? Number.MAX_SAFE_INTEGER) -
          (right.capturedAtMs ?? Number.MAX_SAFE_INTEGER) ||
        compareNaturally(left.name, right.name),
    );
}
