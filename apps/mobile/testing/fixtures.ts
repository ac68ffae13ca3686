import { ENTITIES } from "@lotwright/core/entities";

const TIMESTAMP = "2030-01-01T00:00:00.000Z";

export function buildRecord(entity, fields) {
  const syncFields = {
    version: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    companyId: "company-1",
  };
  return {
    entity,
    row: { ...ENTITIES[entity].defaults, ...syncFields, ...fields },
  };
}

export const BASE_RECORDS = [
  buildRecord("company", {
    id: "company-1",
    name: "Test Auctions",
    currency: "USD",
    aiInstructions: "",
  }),
  buildRecord("auction", {
    id: "auction-1",
    title: "Spring Sale",
    lotCount: 1,
    nextLotNumber: 2,
  }),
  buildRecord("lot", {
    id: "lot-1",
    auctionId: "auction-1",
    lotNumber: "1",
    sortKey: 1,
    title: "Oak chair",
  }),
  buildRecord("photo", {
    id: "photo-1",
    auctionId: "auction-1",
    lotId: "lot-1",
    sortKey: 1,
    storageKey: "key-1",
    width: 4000,
    height: 3000,
    uploadState: "uploaded",
    capturedAt: TIMESTAMP,
  }),
];
