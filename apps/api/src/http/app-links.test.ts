import { expect, test } from "vitest";

import { parseSettings } from "@/api/settings";

import { createAppLinks } from "./app-links";

const DATABASE_URL = "postgres://localhost/unused";
const FINGERPRINT = Array(32).fill("AB").join(":");

function requestFile(path, environment) {
  const settings = parseSettings({ DATABASE_URL, ...environment });
  return createAppLinks(settings).request(path);
}

test("the iOS association gives the mailed links to the app", async () => {
  const response = await requestFile("/apple-app-site-association", {
    IOS_APP_ID: "ABCDE12345.com.example.lots",
  });
  expect((await response.json()).applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.com.example.lots"],
      components: [{ "/": "/invite" }, { "/": "/reset-password" }],
    },
  ]);
});

test("the Android statement lists each fingerprint in upper case", async () => {
  const response = await requestFile("/assetlinks.json", {
    ANDROID_PACKAGE: "com.example.lots",
    ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  });
  const [{ target }] = await response.json();
  expect(target).toEqual({
    namespace: "android_app",
    package_name: "com.example.lots",
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
  });
});

test.each(["/apple-app-site-association", "/assetlinks.json"])(
  "%s is not found without its settings",
  async path => {
    expect((await requestFile(path)).status).toBe(404);
  },
);

test("an Android package without a fingerprint is refused", () => {
  expect(() =>
    parseSettings({ DATABASE_URL, ANDROID_PACKAGE: "com.example.lots" }),
  ).toThrow("ANDROID_CERT_FINGERPRINTS");
});
