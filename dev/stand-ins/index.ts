import type { Services } from "@/api/services";

import { createSampleVisionService } from "./sample-vision-service";

/** Fills each service that settings do not name, and describes what was filled. */
export function addStandIns(realServices: Services): {
  services: Services;
  standInNotes: string[];
} {
  const services = { ...realServices };
  const standInNotes: string[] = [];

  if (!services.vision) {
    services.vision = createSampleVisionService();
    standInNotes.push(
      "AI descriptions are samples; set VISION_URL and VISION_MODEL for a real model",
    );
  }
  return { services, standInNotes };
}
