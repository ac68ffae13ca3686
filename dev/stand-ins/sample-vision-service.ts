import { setTimeout } from "node:timers/promises";

import sharp from "sharp";

import { getFirstItem } from "@lotwright/core/collections";
import type { CatalogText } from "@lotwright/core/entities/lot";
import type {
  VisionPrompt,
  VisionService,
} from "@/api/services/vision/vision-service";

import { SAMPLE_OBJECTS } from "../sample-company/objects";
import { renderStillLife, VIEW_NAMES } from "../sample-company/still-life";

/** Long enough for the queued and running states to be seen. */
const RESPONSE_DELAY_MS = 1200;
const FINGERPRINT_EDGE = 16;
const MAX_MATCH_DISTANCE = 3;

const NAMED_COLORS = {
  Black: [25, 25, 25],
  Gray: [130, 130, 130],
  White: [235, 235, 235],
  Brown: [110, 75, 45],
  Tan: [195, 160, 115],
  Red: [175, 45, 40],
  Yellow: [225, 190, 50],
  Green: [55, 140, 65],
  Blue: [55, 95, 175],
};

type Candidate<Value> = { value: Value; channels: number[] };

async function computeFingerprint(
  image: Buffer,
  edge = FINGERPRINT_EDGE,
): Promise<number[]> {
  return [
    ...(await sharp(image)
      .resize(edge, edge, { fit: "fill", fastShrinkOnLoad: false })
      .raw()
      .toBuffer()),
  ];
}

/** Finds the candidate with the lowest mean absolute difference from `channels`. */
function findNearest<Value>(
  candidates: Candidate<Value>[],
  channels: number[],
): { value: Value; distance: number } {
  const matches = candidates.map(candidate => ({
    value: candidate.value,
    distance:
      channels.reduce(
        (sum, channel, index) =>
          sum + Math.abs(channel - (candidate.channels[index] ?? 0)),
        0,
      ) / channels.length,
  }));
  return getFirstItem(
    matches.sort((left, right) => left.distance - right.distance),
  );
}

function fingerprintSampleObjects(): Promise<Candidate<CatalogText>[]> {
  return Promise.all(
    Object.values(SAMPLE_OBJECTS).flatMap(sampleObject =>
      VIEW_NAMES.map(async viewName => ({
        value: {
          title: sampleObject.title,
          description: sampleObject.description,
        },
        channels: await computeFingerprint(
          await renderStillLife(sampleObject, viewName, 256),
        ),
      })),
    ),
  );
}

async function draftFromColors(
  image: Buffer,
  { knownFacts, instructions }: VisionPrompt,
): Promise<CatalogText> {
  const colors = Object.entries(NAMED_COLORS).map(([value, channels]) => ({
    value,
    channels,
  }));
  const grid = await computeFingerprint(image, 3);
  const cornerColor = findNearest(colors, grid.slice(0, 3)).value;
  const centerColor = findNearest(colors, grid.slice(12, 15)).value;
  // The format spec is the last paragraph, and the known facts follow a heading line.
  const userInstructions = instructions.split("\n\n").slice(0, -1).join(" ");
  const facts = knownFacts.split("\n").slice(1).join("; ");

  return {
    title: `${centerColor} Item`,
    description: [
      `A mostly ${centerColor.toLowerCase()} item on a ${cornerColor.toLowerCase()} background.`,
      facts && `Cataloger's notes: ${facts}.`,
      userInstructions && `Instructions noted: ${userInstructions}`,
    ]
      .filter(Boolean)
      .join(" "),
  };
}

function draftAuctionText({ knownFacts }: VisionPrompt): CatalogText {
  const lotTitles = knownFacts.split("\n").slice(1);
  return {
    title: `${lotTitles[0]} and More`,
    description: `Highlights of this sale: ${lotTitles.slice(0, 5).join("; ")}.`,
  };
}

/** Recognizes the sample company's pictures, and drafts any other from its colors. */
export function createSampleVisionService(): VisionService {
  let sampleFingerprints: Promise<Candidate<CatalogText>[]> | undefined;

  return {
    isSample: true,

    async generateText(prompt, signal) {
      sampleFingerprints ??= fingerprintSampleObjects();
      await setTimeout(RESPONSE_DELAY_MS, undefined, { signal });

      const [image] = prompt.images;
      if (!image) return draftAuctionText(prompt);

      const match = findNearest(
        await sampleFingerprints,
        await computeFingerprint(image),
      );
      return match.distance <= MAX_MATCH_DISTANCE
        ? match.value
        : draftFromColors(image, prompt);
    },
  };
}
