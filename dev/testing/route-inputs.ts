import { randomUUID } from "node:crypto";

import {
  CONTRACT_ROUTES,
  type ContractRoute,
  type JsonSchema,
} from "./contract-routes";
import { createWavFile } from "./test-audio";
import { createJpeg, createTestLot, uploadTestPhoto } from "./test-catalog";
import { buildImportInput, runTestImport } from "./test-imports";
import { generateEmail, TEST_PASSWORD, type TestUser } from "./test-users";
import { waitUntil } from "./wait-until";

/** Creates the resources that a plain `POST /<resource>s` does not make usable. */
const RESOURCE_FACTORIES: Record<
  string,
  (inputs: RouteInputs) => Promise<string | undefined>
> = {
  import: async ({ admin }) => (await runTestImport(admin, "Lot\n1")).id,
  "pick-list-item": async inputs => {
    const auctionId = await inputs.getResourceId("auction");
    await runTestImport(inputs.admin, "Lot,Bidder\n1,7", {
      type: "pickList",
      auctionId,
    });
    const { items } = await inputs.admin.api.pickListItem.list({
      id: auctionId,
    });
    return items[0]?.id;
  },
  "saved-photo": async inputs =>
    (
      await inputs.admin.api.savedPhoto.create({
        savedLotId: await inputs.getResourceId("saved-lot"),
      })
    ).id,
  photo: async inputs =>
    (await uploadTestPhoto(inputs.admin, await inputs.getResourceId("lot"))).id,
};

async function createLotWithPhoto(inputs: RouteInputs): Promise<string> {
  await inputs.getResourceId("photo");
  return inputs.getResourceId("lot");
}

async function createDescribedLot(inputs: RouteInputs): Promise<string> {
  const { api } = inputs.admin;
  const id = await createLotWithPhoto(inputs);
  await api.describing.describeLot({ id });
  await waitUntil(
    `lot ${id} is described`,
    async () => (await api.lot.get({ id })).aiStatus === "done",
  );
  return id;
}

/** Whole inputs, for routes that need a field which their schema marks as optional. */
const INPUT_FACTORIES: Record<string, () => unknown> = {
  "POST /imports": () => buildImportInput("Lot\n1"),
  "POST /imports/preview": () => buildImportInput("Lot\n1"),
};

/** Values that a schema cannot describe, keyed by "<route> <field>" or by field. */
const FIELD_FACTORIES: Record<string, (inputs: RouteInputs) => unknown> = {
  "POST /transcribe file": () => createWavFile(),
  "POST /changes changes": async inputs => [
    {
      id: randomUUID(),
      entity: "lot",
      operation: "create",
      input: { auctionId: await inputs.getResourceId("auction") },
    },
  ],
  "POST /lots/{id}/describe id": createLotWithPhoto,
  "POST /lots/{id}/describe/preview id": createLotWithPhoto,
  "POST /lots/{id}/restore-text id": createDescribedLot,
  "POST /auctions/{id}/text id": async inputs => {
    const auctionId = await inputs.getResourceId("auction");
    await createTestLot(inputs.admin, { auctionId, title: "Oak chair" });
    return auctionId;
  },
  "POST /relistings lotIds": async ({ admin }) => [
    (await createTestLot(admin, { saleResult: "unsold" })).id,
  ],
  currentPassword: () => TEST_PASSWORD,
  password: () => TEST_PASSWORD,
  uploadKey: () => randomUUID(),
  email: generateEmail,
  file: async () => new File([new Uint8Array(await createJpeg())], "photo.jpg"),
  scope: inputs => inputs.getResourceId("auction"),
  storageKey: async inputs =>
    (await uploadTestPhoto(inputs.admin, await inputs.getResourceId("lot")))
      .storageKey,
};

/** Maps `savedLotIds`, or the `id` in /saved-lots/{id}, to "saved-lot". */
function getResourceName(
  route: ContractRoute,
  field: string,
): string | undefined {
  if (field === "id") return route.name.match(/([\w-]+)s(?:\/\{id\}|$)/)?.[1];
  return field
    .match(/^(.+)Ids?$/)?.[1]
    ?.replace(/[A-Z]/g, "-$&")
    .toLowerCase();
}

/** Builds a route's required input from its schema. Its ids name rows of `admin`'s company. */
export class RouteInputs {
  readonly idsByResource = new Map<string, string>();

  constructor(readonly admin: TestUser) {}

  async buildInput(route: ContractRoute): Promise<unknown> {
    return (
      INPUT_FACTORIES[route.name]?.() ??
      this.buildValue(route, "", route.inputSchema)
    );
  }

  async getResourceId(resource: string): Promise<string> {
    return this.idsByResource.get(resource) ?? this.createResource(resource);
  }

  private async createResource(resource: string): Promise<string> {
    const route = CONTRACT_ROUTES.find(
      ({ name }) => name === `POST /${resource}s`,
    );
    const id =
      (await RESOURCE_FACTORIES[resource]?.(this)) ??
      (route &&
        (await route.call(this.admin.api, await this.buildInput(route))).id);
    if (!id) throw new Error(`Add "${resource}" to RESOURCE_FACTORIES`);
    this.idsByResource.set(resource, id);
    return id;
  }

  private async buildValue(
    route: ContractRoute,
    field: string,
    schema: JsonSchema,
  ): Promise<unknown> {
    const factory =
      FIELD_FACTORIES[`${route.name} ${field}`] ?? FIELD_FACTORIES[field];
    if (factory) return factory(this);

    const resource = getResourceName(route, field);
    const [variant] = schema.anyOf ?? schema.oneOf ?? [];
    if (variant) return this.buildValue(route, field, variant);

    switch (schema.type) {
      case "object": {
        const value: Record<string, unknown> = {};
        for (const key of schema.required ?? [])
          value[key] = await this.buildValue(
            route,
            key,
            schema.properties?.[key] as JsonSchema,
          );
        return value;
      }
      case "array": {
        const items: unknown[] = [];
        while (items.length < (schema.minItems ?? 1))
          items.push(
            await (resource
              ? this.createResource(resource)
              : this.buildValue(route, field, schema.items as JsonSchema)),
          );
        return items;
      }
      case "integer":
      case "number":
        return schema.enum?.[0] ?? Math.max(schema.minimum ?? 0, 1);
      case "boolean":
        return true;
      default:
        if (resource) return this.getResourceId(resource);
        return schema.const ?? schema.enum?.[0] ?? randomUUID().slice(0, 8);
    }
  }
}
