import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

const resolvePath = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    alias: {
      "@/api": resolvePath("apps/api/src"),
      "@": resolvePath("apps/mobile"),
    },
  },
  // Screen tests end in .test.tsx and run under Jest.
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
    // Test databases need no durability.
    env: { PGOPTIONS: "-c synchronous_commit=off" },
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        // These mock no modules, so a worker imports the server once for all of them.
        test: {
          name: "server",
          include: ["{apps/api,packages,dev}/**/*.test.ts"],
          isolate: false,
        },
      },
      {
        extends: true,
        test: { name: "app", include: ["apps/mobile/**/*.test.ts"] },
      },
    ],
  },
});
