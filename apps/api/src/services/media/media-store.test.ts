import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";

import { afterEach, expect, test } from "vitest";

import { createServices } from "@/api/services";
import { parseSettings } from "@/api/settings";

// Runs against the disk, or against the bucket that the S3_* variables name.
const { media } = createServices(
  parseSettings({
    ...process.env,
    DATABASE_URL: "postgres://unused",
    MEDIA_DIR: tmpdir(),
  }),
);
const directory = `lotwright-${randomUUID()}`;
const content = Buffer.from("content");
afterEach(() => media.deleteDirectory(directory));

test("a missing object reads as null", async () => {
  expect(await media.readObject(`${directory}/missing`)).toBeNull();
});

test("a copy outlives the deletion of its source", async () => {
  await media.writeObject(`${directory}/source/master`, content);
  await media.copyObject(
    `${directory}/source/master`,
    `${directory}/copy/master`,
  );
  await media.deleteDirectory(`${directory}/source`);
  expect(await media.readObject(`${directory}/copy/master`)).toEqual(content);
});

test("deleting a directory keeps a sibling with the same prefix", async () => {
  for (const name of ["a", "ab"])
    await media.writeObject(`${directory}/${name}/master`, content);
  await media.deleteDirectory(`${directory}/a`);
  expect(await media.listObjects(directory)).toMatchObject([
    { path: `${directory}/ab/master` },
  ]);
});

test("a missing directory lists as empty", async () => {
  expect(await media.listObjects(`${directory}/missing`)).toEqual([]);
});
