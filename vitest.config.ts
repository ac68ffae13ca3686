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
    include: ["{apps,packages,dev}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 3,
    expect: { poll: { timeout: 20_000 } },
  },
});
