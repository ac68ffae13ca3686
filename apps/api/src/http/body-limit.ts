import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { createApiError } from "@lotwright/core/errors";
import { MAX_PHOTO_MEGABYTES } from "@lotwright/core/media";

const MAX_JSON_MEGABYTES = 2;
const ENVELOPE_ALLOWANCE_BYTES = 64 * 1024;

function createBodyLimit(megabytes: number): MiddlewareHandler {
  const error = createApiError(
    "PAYLOAD_TOO_LARGE",
    `That is over the limit of ${megabytes} MB`,
  );
  return bodyLimit({
    maxSize: megabytes * 1024 * 1024 + ENVELOPE_ALLOWANCE_BYTES,
    onError: honoContext => honoContext.json(error.toJSON(), 413),
  });
}

const limitMultipartBody = createBodyLimit(MAX_PHOTO_MEGABYTES);
const limitJsonBody = createBodyLimit(MAX_JSON_MEGABYTES);

export const limitBodySize: MiddlewareHandler = (honoContext, next) => {
  const isMultipart = honoContext.req
    .header("content-type")
    ?.startsWith("multipart/");
  return isMultipart
    ? limitMultipartBody(honoContext, next)
    : limitJsonBody(honoContext, next);
};
