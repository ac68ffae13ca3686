import { inspectFiles } from "./inspect-files";

export async function loadFileInspector(): Promise<typeof inspectFiles> {
  return inspectFiles;
}
