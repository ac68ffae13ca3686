import fc from "fast-check";
import { afterAll, expect, test } from "vitest";

import { createSampleSpeechService } from "@lotwright/dev/stand-ins/sample-speech-service";
import { CONTRACT_ROUTES } from "@lotwright/dev/testing/contract-routes";
import { startModelServer } from "@lotwright/dev/testing/model-server";
import { RouteInputs } from "@lotwright/dev/testing/route-inputs";
import { createSchemaArbitrary } from "@lotwright/dev/testing/schema-arbitrary";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createTeam } from "@lotwright/dev/testing/test-users";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES ?? 5);

const modelServer = await startModelServer();
const server = await startTestServer({
  environment: modelServer.environment,
  services: {
    mail: { sendMessage: async () => {} },
    speech: createSampleSpeechService(),
  },
});
afterAll(() => server.close().then(() => modelServer.close()));
const openApiDocument = await (
  await fetch(`${server.url}/openapi.json`)
).json();

/** Lists the [name, schema] of each parameter and body field of `route`. */
function listDocumentedFields(route) {
  const [method, path] = route.name.split(" ");
  const { parameters = [], requestBody } =
    openApiDocument.paths[path][method.toLowerCase()];
  const [body] = Object.values(requestBody?.content ?? {});
  return [
    ...parameters.map(({ name, schema }) => [name, schema]),
    ...Object.entries(body?.schema.properties ?? {}),
  ];
}

test.each(
  CONTRACT_ROUTES.filter(route => listDocumentedFields(route).length > 0),
)("$name never responds with 500", async route => {
  const [admin] = await createTeam(server, ["admin"]);
  const validInput = await new RouteInputs(admin).buildInput(route);
  const failingFields = [];

  for (const [index, [field, schema]] of listDocumentedFields(
    route,
  ).entries()) {
    const values = fc.sample(createSchemaArbitrary(schema), {
      seed: SEED + index,
      numRuns: VALUES_PER_FIELD,
    });
    for (const value of values)
      await route
        .call(admin.api, { ...validInput, [field]: value })
        .catch(error => {
          if (error.status === 500) failingFields.push({ [field]: value });
        });
  }

  expect(failingFields).toEqual([]);
});
