import { useRef, useState } from "react";

import { downloadFile } from "@/lib/device/download-file";

import { createSignedUrl } from "./signed-url";
import { useOnlineCommand } from "./use-online-command";

type Download = {
  startDownload: () => void;
  stopDownload: () => void;
  isPending: boolean;
  /** Stays 0 on the web, where the browser shows the progress. */
  receivedBytes: number;
};

/** Downloads the API's `path` to a file, after the queued edits are sent. */
export function useDownload(path: string, filename: string): Download {
  const [receivedBytes, setReceivedBytes] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const { mutate, isPending } = useOnlineCommand(
    async (_api, signal: AbortSignal) => {
      try {
        await downloadFile(
          createSignedUrl(path),
          filename,
          setReceivedBytes,
          signal,
        );
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        setReceivedBytes(0);
      }
    },
  );
  return {
    startDownload() {
      if (isPending) return;
      controllerRef.current = new AbortController();
      mutate(controllerRef.current.signal);
    },
    stopDownload: () => controllerRef.current?.abort(),
    isPending,
    receivedBytes,
  };
}
