import { test as baseTest, expect } from "@playwright/test";

import { startModelServer } from "@lotwright/dev/testing/model-server";
import { startSmtpListener } from "@lotwright/dev/testing/smtp-listener";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createStorageState,
} from "@lotwright/dev/testing/test-users";

export { expect };

/** Records uncaught errors, policy violations and requests that leave loopback. */
function watchContext(context, problems) {
  context.on("weberror", webError => problems.push(webError.error().stack));
  context.on("console", message => {
    if (/Content.Security.Policy/i.test(message.text()))
      problems.push(message.text());
  });
  context.on("request", request => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== "127.0.0.1")
      problems.push(`External request: ${request.url()}`);
  });
}

export const test = baseTest.extend({
  modelServer: [
    async ({ browserName: _browserName }, use) => {
      const modelServer = await startModelServer();
      await use(modelServer);
      modelServer.close();
    },
    { scope: "worker" },
  ],

  smtp: [
    async ({ browserName: _browserName }, use) => {
      const smtp = await startSmtpListener();
      await use(smtp);
      smtp.close();
    },
    { scope: "worker" },
  ],

  server: [
    async ({ modelServer, smtp }, use) => {
      const server = await startTestServer({
        environment: { ...modelServer.environment, ...smtp.environment },
        webDirectory: "apps/mobile/dist",
      });
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  model: async ({ modelServer }, use) => {
    modelServer.reset();
    await use(modelServer);
    modelServer.reset();
  },

  baseURL: ({ server }, use) => use(server.url),

  admin: async ({ server }, use) => use(await createAdmin(server)),

  /** Opens `path` in a browser context of its own, signed in as `user` if one is given. */
  openDevice: async ({ browser, server }, use) => {
    const contexts = [];
    const problems = [];

    await use(async (user, path = "/", contextOptions = {}) => {
      const context = await browser.newContext({
        permissions: ["camera", "microphone"],
        storageState: user ? createStorageState(server, user) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      watchContext(context, problems);

      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },
});
