import type { Logger } from "pino";

import type { Platform } from "@lotwright/core/platforms";
import type { Settings } from "@/api/settings";

import { createHttpFeed, type PlatformFeed } from "./feed/platform-feed";
import { createLogger } from "./logger";
import { createLookupSources, type LookupSources } from "./lookup";
import type { MailService } from "./mail/mail-service";
import { createSmtpMailService } from "./mail/smtp-mail-service";
import { createDiskMediaStore } from "./media/disk-media-store";
import type { MediaStore } from "./media/media-store";
import { createS3MediaStore } from "./media/s3-media-store";
import { createSpeechService } from "./speech";
import type { SpeechService } from "./speech/speech-service";
import { createChatVisionService } from "./vision/chat-vision-service";
import type { VisionService } from "./vision/vision-service";

/** Everything that `createServer` depends on. Null means not configured. */
export type Services = {
  settings: Settings;
  logger: Logger;
  lookup: LookupSources;
  feeds: Record<Platform, PlatformFeed | null>;
  mail: MailService | null;
  media: MediaStore;
  speech: SpeechService;
  vision: VisionService | null;
};

/** Builds the real implementation of each service that `settings` names. */
export function createServices(settings: Settings): Services {
  const logger = createLogger(settings.LOG_LEVEL);
  return {
    settings,
    logger,
    lookup: createLookupSources(settings),
    feeds: {
      hibid: settings.HIBID_FEED_URL
        ? createHttpFeed(settings.HIBID_FEED_URL)
        : null,
      liveauctioneers: settings.LIVEAUCTIONEERS_FEED_URL
        ? createHttpFeed(settings.LIVEAUCTIONEERS_FEED_URL)
        : null,
    },
    mail:
      settings.SMTP_URL && settings.MAIL_FROM
        ? createSmtpMailService(settings.SMTP_URL, settings.MAIL_FROM)
        : null,
    media: settings.S3_BUCKET
      ? createS3MediaStore(settings)
      : createDiskMediaStore(settings.MEDIA_DIR),
    speech: createSpeechService(settings, logger),
    vision:
      settings.VISION_URL && settings.VISION_MODEL
        ? createChatVisionService({
            url: settings.VISION_URL,
            model: settings.VISION_MODEL,
            apiKey: settings.VISION_API_KEY,
            reasoningEffort: settings.VISION_REASONING_EFFORT,
            timeoutMs: Math.ceil(settings.VISION_TIMEOUT_SECONDS * 1000),
          })
        : null,
  };
}
