import { afterAll, expect, test, vi } from "vitest";

import { startHttpServer } from "@lotwright/dev/testing/http-server";
import { describeDownloadError } from "@/api/services/feed/download";

import { fetchImage, isPublicAddress } from "./fetch-image";

const handlePrivateRequest = vi.fn(() => new Response("private"));
const privateServer = await startHttpServer(handlePrivateRequest);
const allowedServer = await startHttpServer(({ url }) => {
  if (url.endsWith("/redirect")) return Response.redirect(privateServer.url);
  return url.endsWith("/hang") ? new Promise(() => {}) : new Response("image");
});
afterAll(() => {
  privateServer.close();
  allowedServer.close();
});

function fetchOutcome(url, options = {}) {
  const allowedHosts = [new URL(allowedServer.url).host];
  return fetchImage(url, { allowedHosts, ...options }).then(
    String,
    describeDownloadError,
  );
}

test.each([
  "10.0.0.1",
  "172.16.0.1",
  "192.168.1.1",
  "169.254.1.1",
  "100.64.0.1",
  "0.0.0.0",
  "::1",
  "fd00::1",
  "::ffff:127.0.0.1",
])("%s is classified as not public", address => {
  expect(isPublicAddress(address)).toBe(false);
});

test("a global unicast address is classified as public", () => {
  expect(isPublicAddress("93.184.216.34")).toBe(true);
});

test("an allowed host is fetched", async () => {
  expect(await fetchOutcome(allowedServer.url)).toBe("image");
});

test.each([
  ["an IP literal", privateServer.url],
  ["a hostname", privateServer.url.replace("127.0.0.1", "localhost")],
  ["a redirect", `${allowedServer.url}/redirect`],
])("loopback is not reached through %s", async (_name, url) => {
  expect(await fetchOutcome(url)).toContain("private network");
  expect(handlePrivateRequest).not.toHaveBeenCalled();
});

test("a body over maxBytes is refused", async () => {
  expect(await fetchOutcome(allowedServer.url, { maxBytes: 4 })).toContain(
    "is over",
  );
});

test("a server that does not respond times out", async () => {
  expect(
    await fetchOutcome(`${allowedServer.url}/hang`, { timeoutMs: 20 }),
  ).toContain("too long");
});
