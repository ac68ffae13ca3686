import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

import type { CatalogText } from "@lotwright/core/entities/lot";

type ContentPart = { type: string; text?: string; image_url?: { url: string } };

export type ChatRequest = {
  model: string;
  messages: [
    { role: "system"; content: string },
    { role: "user"; content: ContentPart[] },
  ];
};

export type ModelServer = {
  /** The settings that point Lotwright at this server. */
  environment: Record<string, string>;
  requests: ChatRequest[];
  /** A test replaces this to script the reply. */
  handleRequest: (request: ChatRequest) => Response | Promise<Response>;
  /** Clears `requests` and restores the default reply. */
  reset(): void;
  close(): void;
};

export const DEFAULT_MODEL_ANSWER: CatalogText = {
  title: "Red Glass Vase",
  description: "A red glass vase. Condition: no chips visible.",
};

export function createCompletion(
  answer: CatalogText | string = DEFAULT_MODEL_ANSWER,
): Response {
  const content = typeof answer === "string" ? answer : JSON.stringify(answer);
  return Response.json({
    choices: [{ finish_reason: "stop", message: { content } }],
  });
}

export function listRequestImages(request: ChatRequest): Buffer[] {
  return request.messages[1].content.flatMap(({ image_url }) =>
    image_url
      ? [
          Buffer.from(
            image_url.url.replace("data:image/jpeg;base64,", ""),
            "base64",
          ),
        ]
      : [],
  );
}

/** Starts a chat-completions server on loopback that records its requests. */
export async function startModelServer(): Promise<ModelServer> {
  const httpServer = createServer(async (incoming, outgoing) => {
    const request = (await json(incoming)) as ChatRequest;
    modelServer.requests.push(request);
    const response = await modelServer.handleRequest(request);
    outgoing
      .writeHead(response.status, Object.fromEntries(response.headers))
      .end(await response.text());
  }).listen(0, "127.0.0.1");
  await once(httpServer, "listening");

  const modelServer: ModelServer = {
    environment: {
      VISION_URL: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/v1`,
      VISION_MODEL: "test-model",
    },
    requests: [],
    handleRequest: () => createCompletion(),
    reset() {
      modelServer.requests = [];
      modelServer.handleRequest = () => createCompletion();
    },
    close: () => httpServer.close().closeAllConnections(),
  };
  return modelServer;
}

/** Blocks every reply of `model` until the returned function is called. */
export function blockReplies(model: ModelServer): () => void {
  const controller = new AbortController();
  const unblocked = once(controller.signal, "abort");
  model.handleRequest = () => unblocked.then(() => createCompletion());
  return () => controller.abort();
}
