import { expect, test } from "vitest";

import { LOT_DEFAULTS } from "./entities/lot";
import { PHOTO_DEFAULTS } from "./entities/photo";
import { CATALOG_FORMATS } from "./platforms";
import { runUploadChecks } from "./upload-checks";

const READY_LOT = {
  ...LOT_DEFAULTS,
  id: "lot",
  lotNumber: "1",
  title: "Anvil",
  description: "Iron",
  estimateLow: "5.00",
  estimateHigh: "9.00",
  startingBid: "2.00",
};
const READY_PHOTO = {
  ...PHOTO_DEFAULTS,
  lotId: "lot",
  storageKey: "key",
  width: 1600,
  height: 1200,
};

test.each([
  ["hibid", { title: "x".repeat(51) }, {}, ["longTitle"]],
  ["liveauctioneers", { title: "x".repeat(51) }, {}, []],
  ["liveauctioneers", { estimateHigh: null }, {}, ["noEstimate"]],
  ["liveauctioneers", { lotNumber: "12AB" }, {}, ["lotNumber"]],
  ["standard", { aiFields: ["title"] }, {}, ["unreviewedText"]],
  ["standard", {}, { storageKey: null }, ["pendingPhotos"]],
  ["standard", {}, { lotId: "other" }, ["noPhotos"]],
])(
  "%s with lot %j and photo %j fails %j",
  (formatName, lotFields, photoFields, expected) => {
    const failedChecks = runUploadChecks(
      [{ ...READY_LOT, ...lotFields }],
      [{ ...READY_PHOTO, ...photoFields }],
      CATALOG_FORMATS[formatName],
    );
    expect(failedChecks.map(check => check.name)).toEqual(expected);
  },
);
