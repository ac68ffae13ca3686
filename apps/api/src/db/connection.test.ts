import { expect, test } from "vitest";

import { getDatabaseUrl } from "@lotwright/dev/database";

import { connectClient } from "./connection";

test("a failed connection names the address with its password redacted", async () => {
  const url = new URL(getDatabaseUrl("lotwright_missing"));
  url.password = "secret";
  await expect(connectClient(url.href)).rejects.toThrow(
    `:****@${url.host}/lotwright_missing`,
  );
});
