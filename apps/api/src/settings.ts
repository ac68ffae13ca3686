import { z } from "zod";

import { StartupError } from "./lifecycle";

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "Expected an http:// or https:// URL" })
  .overwrite(url => url.replace(/\/+$/, ""));

const feedUrlSchema = httpUrlSchema.includes(
  "{id}",
  "Expected {id} where the auction ID goes",
);

const fingerprintListSchema = z
  .string()
  .transform(list =>
    list
      .trim()
      .toUpperCase()
      .split(/[\s,]+/),
  )
  .pipe(
    z.array(
      z
        .string()
        .regex(
          /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
          "Expected a SHA-256 fingerprint: 32 hex pairs joined by colons",
        ),
    ),
  );

const S3_SETTING_NAMES = [
  "S3_ENDPOINT",
  "S3_BUCKET",
  "S3_ACCESS_KEY_ID",
  "S3_SECRET_ACCESS_KEY",
] as const;

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error:
        "Expected a URL such as postgres://USER:PASSWORD@localhost:5432/lotwright",
    }),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlSchema.optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    PROCESS_ROLE: z.enum(["all", "api", "worker"]).default("all"),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(100).default(30_000),
    LOG_LEVEL: z
      .enum(["debug", "info", "warn", "error", "silent"])
      .default("info"),
    MEDIA_DIR: z.string().default(".data/media"),
    BOOK_LOOKUP_URL: httpUrlSchema.optional(),
    PRODUCT_LOOKUP_URL: httpUrlSchema.optional(),
    LOOKUP_TIMEOUT_SECONDS: z.coerce.number().positive().max(15).default(6),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: "Expected a URL such as smtps://USER:PASSWORD@HOST:465",
      })
      .optional(),
    MAIL_FROM: z.string().optional(),
    IOS_APP_ID: z
      .string()
      .regex(
        /^[A-Z\d]{10}\.[\w.-]+$/,
        "Expected a team ID and a bundle ID, such as ABCDE12345.com.example.lots",
      )
      .optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
    HIBID_FEED_URL: feedUrlSchema.optional(),
    LIVEAUCTIONEERS_FEED_URL: feedUrlSchema.optional(),
    IMPORT_ALLOWED_HOSTS: z
      .string()
      .transform(hosts => hosts.toLowerCase().split(/[\s,]+/))
      .default([]),
    SPEECH_MODEL: z.string().optional(),
    SPEECH_CACHE_DIR: z.string().default(".data/models"),
    SPEECH_DOWNLOAD_URL: httpUrlSchema.default(
      "https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models",
    ),
    SPEECH_URL: httpUrlSchema.optional(),
    SPEECH_API_KEY: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    VISION_URL: httpUrlSchema.optional(),
    VISION_MODEL: z.string().optional(),
    VISION_API_KEY: z.string().optional(),
    VISION_REASONING_EFFORT: z.string().optional(),
    VISION_TIMEOUT_SECONDS: z.coerce.number().positive().max(300).default(180),
  })
  .refine(
    settings =>
      S3_SETTING_NAMES.every(name => settings[name]) ||
      S3_SETTING_NAMES.every(name => !settings[name]),
    `Set all of ${S3_SETTING_NAMES.join(", ")}, or none`,
  )
  .refine(
    settings =>
      !settings.SMTP_URL || (settings.MAIL_FROM && settings.PUBLIC_URL),
    "MAIL_FROM and PUBLIC_URL are required when SMTP_URL is set",
  )
  .refine(
    settings =>
      Boolean(settings.ANDROID_PACKAGE) ===
      Boolean(settings.ANDROID_CERT_FINGERPRINTS),
    "Set both ANDROID_PACKAGE and ANDROID_CERT_FINGERPRINTS, or neither",
  )
  .refine(settings => !settings.VISION_URL || settings.VISION_MODEL, {
    path: ["VISION_MODEL"],
    error: "Required when VISION_URL is set",
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Validates `environment`. An empty variable counts as unset. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success)
    throw new StartupError(
      `Invalid settings:\n${z.prettifyError(result.error)}`,
    );
  return result.data;
}
