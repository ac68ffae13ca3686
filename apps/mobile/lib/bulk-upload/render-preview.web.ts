import type { PreviewRequest } from "./workers/serve-previews.web";

/** Returns a getter that starts the worker on first use, and again after a failed load. */
function createWorkerLoader(startWorker: () => Worker): () => Promise<Worker> {
  let workerPromise: Promise<Worker> | undefined;
  return () => {
    workerPromise ??= new Promise((resolve, reject) => {
      const worker = startWorker();
      worker.onmessage = () => resolve(worker);
      worker.onerror = event => {
        event.preventDefault();
        workerPromise = undefined;
        reject(
          new Error(`The preview worker failed to load: ${event.message}`),
        );
      };
    });
    return workerPromise;
  };
}

const loadBitmapWorker = createWorkerLoader(
  () =>
    new Worker(new URL("./workers/bitmap-worker.web", window.location.href)),
);
const loadHeicWorker = createWorkerLoader(
  () => new Worker(new URL("./workers/heic-worker.web", window.location.href)),
);

function requestPreview(
  worker: Worker,
  request: PreviewRequest,
): Promise<Blob | null> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = event => {
      port1.close();
      resolve(event.data);
    };
    worker.postMessage(request, [port2]);
  });
}

export async function preloadPreviewRenderer(): Promise<void> {
  await loadBitmapWorker();
}

/** Decodes in workers. The large HEIC decoder loads only if the browser's own fails. */
export async function renderPreview(
  uri: string,
  maxEdge: number,
): Promise<string> {
  const request = { uri, maxEdge };
  const jpeg =
    (await requestPreview(await loadBitmapWorker(), request)) ??
    (await requestPreview(await loadHeicWorker(), request));
  if (!jpeg) throw new Error(`No decoder can read ${uri}`);
  return URL.createObjectURL(jpeg);
}
