import { expect, test } from "vitest";

import { createMarkerDebouncer } from "./marker-debouncer";

function listAcceptedMarkers(lotNumbers, intervalMs) {
  const isNewMarker = createMarkerDebouncer();
  return lotNumbers.filter((lotNumber, index) =>
    isNewMarker(lotNumber, index * intervalMs),
  );
}

test("a marker that reappears counts once", () => {
  expect(listAcceptedMarkers(["1", "1"], 10_000)).toEqual(["1"]);
});

test("two markers in view do not alternate", () => {
  expect(listAcceptedMarkers(["1", "2", "1", "2"], 100)).toEqual(["1", "2"]);
});

test("an earlier marker counts again after another one", () => {
  expect(listAcceptedMarkers(["1", "2", "1"], 10_000)).toEqual(["1", "2", "1"]);
});
