import { z } from "zod";

/** Close code for a socket whose token is missing, invalid or revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Frames that a device sends on /ws. The first one must be `auth`. */
export const clientEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

/** Frames that the server sends on /ws. */
export type ServerEvent =
  | { type: "ready" }
  // A hint to pull `scopes`; null means every scope.
  | { type: "entity.changed"; scopes: string[] | null };
