import type { Lot } from "@lotwright/core/entities/lot";

import { createTestLot, uploadTestPhoto } from "./test-catalog";
import type { TestUser } from "./test-users";

/** Creates an auction of `lotCount` lots, each with one photo and no text. */
export async function createPhotographedAuction(
  user: TestUser,
  lotCount: number,
): Promise<{ id: string; lots: Lot[] }> {
  const { id } = await user.api.auction.create({ title: "Spring Sale" });
  const lots: Lot[] = [];
  while (lots.length < lotCount) {
    const lot = await createTestLot(user, { auctionId: id });
    await uploadTestPhoto(user, lot.id);
    lots.push(lot);
  }
  return { id, lots };
}

/** Lists the aiStatus of the auction's lots, in sale order. */
export async function listAiStatuses(
  { api }: TestUser,
  auctionId: string,
): Promise<Lot["aiStatus"][]> {
  const { items } = await api.lot.list({ id: auctionId });
  return items.map(lot => lot.aiStatus);
}
