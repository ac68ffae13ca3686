import type { Services } from "@/api/services";

import { createConsoleMailService } from "./console-mail-service";
import { createSampleLookupSource } from "./sample-lookup-source";
import { createSampleFeed, SAMPLE_AUCTION_ID } from "./sample-platform-feed";
import {
  addSampleFallback,
  createSampleSpeechService,
} from "./sample-speech-service";
import { createSampleVisionService } from "./sample-vision-service";

/** Fills each service that settings do not name, and describes what was filled. */
export function addStandIns(
  realServices: Services,
  { canDownloadModels = false } = {},
): {
  services: Services;
  standInNotes: string[];
} {
  const services = { ...realServices };
  const standInNotes: string[] = [];

  if (!services.mail) {
    services.mail = createConsoleMailService();
    standInNotes.push(
      "mail is printed here, with its link; set SMTP_URL and MAIL_FROM to send it",
    );
  }
  if (!services.lookup.book || !services.lookup.product) {
    services.lookup = {
      book: services.lookup.book ?? createSampleLookupSource(),
      product: services.lookup.product ?? createSampleLookupSource(),
    };
    standInNotes.push(
      "barcode lookup has sample records, such as 9780141439518; set BOOK_LOOKUP_URL and PRODUCT_LOOKUP_URL for real ones",
    );
  }
  if (!services.vision) {
    services.vision = createSampleVisionService();
    standInNotes.push(
      "AI descriptions are samples; set VISION_URL and VISION_MODEL for a real model",
    );
  }
  if (!services.settings.SPEECH_URL) {
    services.speech = canDownloadModels
      ? addSampleFallback(services.speech)
      : createSampleSpeechService();
    standInNotes.push("dictated words are samples if Whisper cannot be loaded");
  }
  const { hibid, liveauctioneers } = services.feeds;
  if (!hibid || !liveauctioneers) {
    services.feeds = {
      hibid: hibid ?? createSampleFeed("hibid"),
      liveauctioneers: liveauctioneers ?? createSampleFeed("liveauctioneers"),
    };
    standInNotes.push(
      `the platform feeds serve one sample auction, ID ${SAMPLE_AUCTION_ID}`,
    );
  }
  return { services, standInNotes };
}
