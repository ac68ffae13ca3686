import type { inspectFiles } from "./inspect-files";

/** Keeps the EXIF parser out of the first load. */
export async function loadFileInspector(): Promise<typeof inspectFiles> {
  return (await import("./inspect-files")).inspectFiles;
}
