import { type AnyContractRouter, isContractProcedure } from "@orpc/contract";
import { z } from "zod";

import type { ApiClient } from "@lotwright/core/api-client";
import { contract } from "@lotwright/core/contract";
import type { RouteMeta } from "@lotwright/core/contract/base";

export type JsonSchema = z.core.JSONSchema.JSONSchema;

export type ContractRoute = RouteMeta & {
  /** Such as "PATCH /lots/{id}". */
  name: string;
  inputSchema: JsonSchema;
  call(api: ApiClient, input: unknown): Promise<{ id?: string }>;
};

function listRoutes(
  router: AnyContractRouter,
  keys: string[],
): ContractRoute[] {
  if (!isContractProcedure(router))
    return Object.entries(router).flatMap(([key, child]) =>
      listRoutes(child, [...keys, key]),
    );

  const { route, meta, inputSchema = z.object({}) } = router["~orpc"];
  return [
    {
      name: `${route.method} ${route.path}`,
      permission: meta.permission,
      inputSchema: z.toJSONSchema(inputSchema as z.ZodType, {
        io: "input",
        unrepresentable: "any",
      }),
      call(api, input) {
        const procedure = keys.reduce<object>(
          (parent, key) => Reflect.get(parent, key),
          api,
        );
        return (procedure as (input: unknown) => Promise<object>)(input);
      },
    },
  ];
}

export const CONTRACT_ROUTES = listRoutes(contract, []);
