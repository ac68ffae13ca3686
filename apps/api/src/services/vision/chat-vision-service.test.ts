import { afterAll, beforeEach, expect, test } from "vitest";

import {
  blockReplies,
  createCompletion,
  DEFAULT_MODEL_ANSWER,
  startModelServer,
} from "@lotwright/dev/testing/model-server";

import { createChatVisionService } from "./chat-vision-service";
import { VisionOutageError } from "./vision-service";

const ANSWER_JSON = JSON.stringify(DEFAULT_MODEL_ANSWER);
const model = await startModelServer();
afterAll(model.close);
beforeEach(model.reset);

function generateText(options) {
  return createChatVisionService({
    url: model.environment.VISION_URL,
    model: "test-model",
    timeoutMs: 20_000,
    ...options,
  }).generateText(
    { instructions: "", knownFacts: "", images: [] },
    new AbortController().signal,
  );
}

test.each([
  ["think tags", `<think>Maybe {a vase}</think>${ANSWER_JSON}`],
  ["a code fence", `\`\`\`json\n${ANSWER_JSON}\n\`\`\``],
])("reads an answer with %s", async (_name, content) => {
  model.handleRequest = () => createCompletion(content);
  expect(await generateText()).toEqual(DEFAULT_MODEL_ANSWER);
});

test.each([
  ["", "stop", "empty answer"],
  [null, "stop", "empty answer"],
  ["{title: vase}", "stop", "could not be read"],
  ['{"title":"Vase","description":""}', "stop", "could not be read"],
  ['{"title":"Vase","descri', "length", "cut off"],
  [`<think>Perhaps ${ANSWER_JSON}`, "length", "cut off"],
])(
  "rejects content %j with finish_reason %s",
  async (content, finishReason, expected) => {
    model.handleRequest = () =>
      Response.json({
        choices: [{ finish_reason: finishReason, message: { content } }],
      });
    await expect(generateText()).rejects.toThrow(expected);
  },
);

test.each([
  [400, 1],
  [401, 1],
  [500, 2],
  [429, 5],
  [502, 5],
  [504, 5],
])("HTTP %i gets %i attempts", async (status, expected) => {
  model.handleRequest = () =>
    new Response("", { status, headers: { "retry-after": "0" } });
  await expect(generateText()).rejects.toThrow("AI server");
  expect(model.requests).toHaveLength(expected);
});

test("a Retry-After of an hour is an outage", async () => {
  model.handleRequest = () =>
    new Response("", { status: 429, headers: { "retry-after": "3600" } });
  await expect(generateText()).rejects.toThrow(VisionOutageError);
  expect(model.requests).toHaveLength(1);
});

test("a timeout is reported as such", async () => {
  blockReplies(model);
  await expect(generateText({ timeoutMs: 50 })).rejects.toThrow("too long");
});
