import sharp from "sharp";

import type { ApiInputs } from "@lotwright/core/contract";
import type { Lot } from "@lotwright/core/entities/lot";
import type { Photo } from "@lotwright/core/entities/photo";

import type { TestUser } from "./test-users";

export function createJpeg(
  color = "red",
  width = 64,
  height = 48,
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

export async function createJpegUri(): Promise<string> {
  const jpeg = await createJpeg();
  return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
}

/** Creates a lot, in a new auction unless `fields` names one. */
export async function createTestLot(
  { api }: TestUser,
  fields: Partial<ApiInputs["lot"]["create"]> = {},
): Promise<Lot> {
  const auctionId =
    fields.auctionId ?? (await api.auction.create({ title: "Spring Sale" })).id;
  return api.lot.create({ ...fields, auctionId });
}

export async function uploadTestPhoto(
  { api }: TestUser,
  lotId: string,
  image?: Buffer,
): Promise<Photo> {
  const bytes = new Uint8Array(image ?? (await createJpeg()));
  return api.photo.upload({ lotId, file: new File([bytes], "photo.jpg") });
}
