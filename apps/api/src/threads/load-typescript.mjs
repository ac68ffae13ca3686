// Loader hooks are per thread, so a worker must import TypeScript through tsx.
import { workerData } from "piscina";
import { tsImport } from "tsx/esm/api";

const taskModule = await tsImport(workerData.moduleUrl, import.meta.url);

export default taskModule.default;
