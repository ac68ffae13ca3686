import { formatCsv } from "@lotwright/core/csv";
import { createApiError } from "@lotwright/core/errors";
import { CATALOG_FORMATS, type Platform } from "@lotwright/core/platforms";
import type { PlatformFeed } from "@/api/services/feed/platform-feed";

export const SAMPLE_AUCTION_ID = "1001";

const SAMPLE_ROWS: Record<string, string | number>[] = [
  {
    lotNumber: 1,
    title: "Pine Blanket Chest",
    description: "Hinged lid and iron handles.",
    estimateLow: 150,
    estimateHigh: 250,
    startingBid: 75,
    consigner: "HAL",
    saleResult: "SOLD",
    hammerPrice: 210,
    bidderNumber: "014",
    firstName: "June",
    lastName: "Okafor",
  },
  {
    lotNumber: 2,
    title: "Copper Kettle",
    description: "Swing handle. Dented at the base.",
    estimateLow: 40,
    estimateHigh: 60,
    startingBid: 20,
    consigner: "HAL",
    saleResult: "SOLD",
    hammerPrice: 55,
    bidderNumber: "203",
    firstName: "Theo",
    lastName: "Marsh",
  },
  {
    lotNumber: 3,
    title: "Wool Hall Runner",
    description: "Red ground. Worn at both ends.",
    estimateLow: 80,
    estimateHigh: 120,
    startingBid: 40,
    consigner: "BRK",
    saleResult: "PASSED",
  },
];

/** Serves one auction, in the columns of `platform`. */
export function createSampleFeed(platform: Platform): PlatformFeed {
  const { lotColumns, resultColumns } = CATALOG_FORMATS[platform];
  return {
    async fetchTable(externalId, type) {
      if (externalId !== SAMPLE_AUCTION_ID)
        throw createApiError(
          "BAD_REQUEST",
          `The sample feed has only auction ${SAMPLE_AUCTION_ID}`,
        );
      const columns =
        type === "auction"
          ? lotColumns
          : { lotNumber: "Lot Number", ...resultColumns };
      const rows = SAMPLE_ROWS.map(row =>
        Object.keys(columns).map(column => row[column] ?? null),
      );
      return Buffer.from(formatCsv([Object.values(columns), ...rows]));
    },
  };
}
