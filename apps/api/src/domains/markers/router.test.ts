import { afterAll, expect, test } from "vitest";

import {
  renderMarkerScene,
  renderTextScene,
} from "@lotwright/dev/testing/test-photos";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
const admin = await createAdmin(server);
afterAll(() => server.close());

async function readLotNumber(bytes) {
  const file = new File([bytes], "photo.jpg");
  return (await admin.api.marker.read({ file })).lotNumber;
}

test.each([
  ["8", -10],
  ["41", 0],
  ["1207", 10],
])(
  "reads printed card %s tilted by %i degrees",
  async (lotNumber, tiltDegrees) => {
    expect(
      await readLotNumber(await renderMarkerScene(lotNumber, tiltDegrees)),
    ).toBe(lotNumber);
  },
);

test("small print is not a marker", async () => {
  expect(await readLotNumber(await renderTextScene("LOT 4471", 40))).toBeNull();
});

test("rejects a file that is not an image", async () => {
  await expect(readLotNumber("text")).rejects.toMatchObject({
    code: "BAD_REQUEST",
  });
});
