import { z } from "zod";

import type { EntityRecord } from "./entities";
import { idSchema } from "./entities/base";

/** Close code for a socket whose token is missing, invalid or revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const HEARTBEAT_INTERVAL_MS = 15_000;
export const PRESENCE_TTL_MS = 45_000;

const locationSchema = z.object({
  auctionId: idSchema.nullable().default(null),
  lotId: idSchema.nullable().default(null),
  field: z
    .string()
    .regex(/^\w{1,40}$/)
    .nullable()
    .default(null),
});
export type PresenceLocation = z.infer<typeof locationSchema>;

/** Each presence event carries the whole location, so none depends on an earlier one. */
const locationEventSchema = locationSchema.extend({
  type: z.enum(["presence.heartbeat", "field.focus", "field.blur"]),
});
export type LocationEvent = z.infer<typeof locationEventSchema>;

/** Frames that a device sends on /ws. The first one must be `auth`. */
export const clientEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({ type: z.literal("overwrite.acknowledged"), id: idSchema }),
  locationEventSchema,
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

/** The location of one connection, valid for `ttlMs` from its arrival. */
export type PresenceEvent = LocationEvent & {
  connectionId: string;
  memberId: string;
  ttlMs: number;
};

/** Tells a member that a colleague's stale write replaced their values. */
export type Overwrite = {
  entityId: string;
  auctionId: string | null;
  lotNumber: string | null;
  editor: string;
  replacedValues: Record<string, unknown>;
};

export type ChangeEvent = {
  type: "entity.changed";
  /** The scopes to pull; null means every scope. */
  scopes: string[] | null;
  /** Every row of a small write within one auction, which makes the pull unnecessary. */
  records?: EntityRecord[];
};

/** Frames that the server sends to every socket of a company. */
export type BroadcastEvent =
  ChangeEvent | { type: "presence.left"; connectionId: string } | PresenceEvent;

/** Frames that the server sends on /ws. */
export type ServerEvent =
  | { type: "ready" }
  | { type: "overwrite"; id: string; overwrite: Overwrite }
  | BroadcastEvent;
