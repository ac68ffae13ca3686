import fc from "fast-check";

import type { JsonSchema } from "./contract-routes";

const boundaryText = fc.constantFrom(
  "",
  " ",
  "a\0b",
  "a\ud83e",
  "'\"\\%_",
  "a\r\nb",
  "1e21",
  "9".repeat(10),
  "x".repeat(6000),
);
const boundaryNumber = fc.constantFrom(
  0,
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
);
const boundaryDate = fc.constantFrom(
  "0000-01-01",
  "0001-01-01",
  "1000-01-01",
  "2026-02-30",
  "9999-12-31",
);
const mistypedValue = fc.constantFrom<unknown>(null, true, 1, "text", [], {}, [
  [null],
]);

function createStringArbitrary({
  format,
  contentMediaType,
}: JsonSchema): fc.Arbitrary<unknown> {
  if (contentMediaType)
    return fc.uint8Array().map(bytes => new File([bytes], "file"));
  if (format === "uuid") return fc.oneof(fc.uuid(), boundaryText);
  if (format === "date") return boundaryDate;
  if (format === "date-time")
    return fc
      .tuple(boundaryDate, fc.constantFrom("Z", "+23:59"))
      .map(([date, offset]) => `${date}T00:00:00${offset}`);
  return fc.oneof(
    { arbitrary: boundaryText, weight: 4 },
    fc.string({ unit: "binary" }),
  );
}

function createTypedArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(createTypedArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ("const" in schema) return fc.constant(schema.const);

  switch (schema.type) {
    case "object":
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(
            ([field, fieldSchema]) => [
              field,
              createTypedArbitrary(fieldSchema as JsonSchema),
            ],
          ),
        ),
        { noNullPrototype: true },
      );
    case "array":
      return fc.array(
        createTypedArbitrary((schema.items ?? {}) as JsonSchema),
        { maxLength: 3 },
      );
    case "integer":
    case "number":
      return fc.oneof(
        boundaryNumber,
        fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1),
      );
    case "string":
      return createStringArbitrary(schema);
    default:
      return mistypedValue;
  }
}

/** Generates mostly boundary values of the schema's type, and some values of other types. */
export function createSchemaArbitrary(
  schema: JsonSchema,
): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: createTypedArbitrary(schema), weight: 5 },
    mistypedValue,
  );
}
