import { lookup } from "node:dns";
import { isIP, type LookupFunction } from "node:net";

import ipaddr from "ipaddr.js";
import { Agent, fetch } from "undici";

import { MAX_PHOTO_BYTES } from "@lotwright/core/media";
import { DownloadError, readResponseBody } from "@/api/services/feed/download";

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const PRIVATE_ADDRESS_MESSAGE = "its address is on a private network";

export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === "unicast";
}

/** Validates the addresses that the socket will use, so DNS cannot change after the check. */
const lookupPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, result, family) => {
    if (error) return callback(error, result, family);
    const addresses =
      typeof result === "string"
        ? [result]
        : result.map(({ address }) => address);
    const refusal = addresses.every(isPublicAddress)
      ? null
      : new DownloadError(PRIVATE_ADDRESS_MESSAGE);
    callback(refusal, result, family);
  });
};

const publicAgent = new Agent({ connect: { lookup: lookupPublicAddress } });
const unrestrictedAgent = new Agent();

function selectAgent(url: URL, allowedHosts: string[]): Agent {
  if (!/^https?:$/.test(url.protocol))
    throw new DownloadError("it is not a web address");
  if (allowedHosts.includes(url.host)) return unrestrictedAgent;

  // A socket does not call `lookup` for an IP literal.
  const address = url.hostname.replace(/^\[|\]$/g, "");
  if (isIP(address) && !isPublicAddress(address))
    throw new DownloadError(PRIVATE_ADDRESS_MESSAGE);
  return publicAgent;
}

type FetchOptions = {
  /** `host` or `host:port` values that are exempt from the address check. */
  allowedHosts: string[];
  maxBytes?: number;
  timeoutMs?: number;
};

/** Downloads an untrusted URL, checking the address again after each redirect. */
export async function fetchImage(
  imageUrl: string,
  {
    allowedHosts,
    maxBytes = MAX_PHOTO_BYTES,
    timeoutMs = 30_000,
  }: FetchOptions,
): Promise<Buffer> {
  const signal = AbortSignal.timeout(timeoutMs);
  let url = new URL(imageUrl);
  for (
    let redirectCount = 0;
    redirectCount <= MAX_REDIRECT_COUNT;
    redirectCount += 1
  ) {
    const response = await fetch(url, {
      dispatcher: selectAgent(url, allowedHosts),
      redirect: "manual",
      signal,
    });
    const location = response.headers.get("location");
    if (!location || !REDIRECT_STATUSES.includes(response.status))
      return readResponseBody(response, maxBytes);
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new DownloadError("it redirects too many times");
}
