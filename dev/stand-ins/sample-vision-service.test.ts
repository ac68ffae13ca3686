import { expect, test } from "vitest";

import { SAMPLE_OBJECTS } from "../sample-company/objects";
import { renderStillLife } from "../sample-company/still-life";
import { createJpeg } from "../testing/test-catalog";
import { createSampleVisionService } from "./sample-vision-service";

const vision = createSampleVisionService();

async function generateTitle(image) {
  const prompt = { instructions: "", knownFacts: "", images: [image] };
  return (await vision.generateText(prompt, new AbortController().signal))
    .title;
}

test("recognizes every sample object", async () => {
  const objects = Object.values(SAMPLE_OBJECTS);
  const titles = await Promise.all(
    objects.map(async object =>
      generateTitle(await renderStillLife(object, "studio", 1024)),
    ),
  );
  expect(titles).toEqual(objects.map(object => object.title));
});

test("drafts any other photo from its color", async () => {
  expect(await generateTitle(await createJpeg("#2050c0"))).toBe("Blue Item");
});
