import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";

/** A per-session key with which a device signs GET URLs, also while offline. */
export const signingKeySchema = z.object({ id: z.uuid(), secret: z.string() });
export type SigningKey = z.infer<typeof signingKeySchema>;

export function computeSignature(secret: string, payload: string): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(payload)));
}

/** Signs `path` and its query. `expiresAt` is in epoch milliseconds. */
export function signPath(
  path: string,
  key: SigningKey,
  expiresAt: number,
): string {
  const separator = path.includes("?") ? "&" : "?";
  const payload = `${path}${separator}keyId=${key.id}&expiresAt=${expiresAt}`;
  return `${payload}&signature=${computeSignature(key.secret, payload)}`;
}

const SIGNED_PATH =
  /^(?<payload>.+[?&]keyId=(?<keyId>[^&]+)&expiresAt=(?<expiresAt>\d+))&signature=(?<signature>[0-9a-f]{64})$/;

const signedPathSchema = z.object({
  payload: z.string(),
  keyId: z.uuid(),
  expiresAt: z.coerce.number(),
  signature: z.string(),
});

/** Splits the result of `signPath`; undefined if `path` is not signed. */
export function parseSignedPath(
  path: string,
): z.infer<typeof signedPathSchema> | undefined {
  return signedPathSchema.safeParse(SIGNED_PATH.exec(path)?.groups).data;
}
