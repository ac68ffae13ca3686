import { expect, test } from "vitest";

import { parseLotFilename } from "./lot-filename";

test.each([
  ["12_1.jpg", "12", 1],
  ["12-10.jpg", "12", 10],
  ["12A (2).jpg", "12A", 2],
  ["012a.JPG", "12A", 0],
  ["12.5_3.jpg", "12.5", 3],
  ["B-7_24.jpg", "B-7", 24],
  ["2024_1.jpg", "2024", 1],
])("%s is lot %s, position %i", (filename, lotNumber, position) => {
  expect(parseLotFilename(filename)).toEqual({
    baseName: lotNumber,
    lotNumber,
    position,
  });
});

test.each(["lot12_1.jpg", "Lot 12 (1).jpg", "LOT-012-1.jpg"])(
  "%s is lot 12",
  filename => {
    expect(parseLotFilename(filename).lotNumber).toBe("12");
  },
);

test.each([
  "IMG_1234.jpg",
  "IMG_12.jpg",
  "IMG_1234 (2).jpg",
  "DSC01234-2.jpg",
  "100_1234.jpg",
  "20240105_123456.jpg",
  "20240105_1.jpg",
  "2024-01-05.jpg",
  "1-5-24.jpg",
  "photo (2).jpg",
  "WhatsApp Image 2024-01-05 at 10.11.12 (1).jpeg",
])("%s names no lot", filename => {
  expect(parseLotFilename(filename)).toBeNull();
});

test.each([
  ["red-vase_2.jpg", "RED-VASE"],
  ["trumpet_2.jpg", "TRUMPET"],
  ["ean13-1_2.png", "EAN13-1"],
  ["chair4_2.jpg", "CHAIR4"],
  ["Folding camera (2).jpg", "FOLDING CAMERA"],
])("%s has a descriptive base name", (filename, baseName) => {
  expect(parseLotFilename(filename)).toEqual({
    baseName,
    lotNumber: null,
    position: 2,
  });
});
