import { type HTTPMethod, type HTTPPath, oc } from "@orpc/contract";
import { z } from "zod";

import { idSchema } from "../entities/base";
import type { Permission } from "../permissions";

export type RouteMeta = { permission: Permission | "public" };

type RouteOptions = RouteMeta & { summary: string };

/** Declares a REST route and the permission that the server requires for it. */
export function defineRoute(
  method: HTTPMethod,
  path: HTTPPath,
  { permission, summary }: RouteOptions,
) {
  return oc.$meta<RouteMeta>({ permission }).route({ method, path, summary });
}

export const idInputSchema = z.object({ id: idSchema });

export const listInputSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, "That cursor is not valid")
    .optional(),
});

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Builds a PATCH input: `id`, `baseVersion` and any subset of the fields. */
export function createPatchSchema<Shape extends z.ZodRawShape>(
  fieldsSchema: z.ZodObject<Shape>,
) {
  return fieldsSchema.partial().extend({
    id: idSchema,
    baseVersion: z
      .int("baseVersion must be the version that was edited")
      .min(0),
  });
}

const conflictSchema = z.object({
  field: z.string(),
  editor: z.string(),
  replacedValue: z.unknown(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** Builds a PATCH output: the entity and the other editors' replaced values. */
export function createPatchResultSchema<Shape extends z.ZodRawShape>(
  entitySchema: z.ZodObject<Shape>,
) {
  return entitySchema.extend({ conflicts: z.array(conflictSchema) });
}
