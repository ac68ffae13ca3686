import { useState } from "react";

import { downloadFile } from "@/lib/device/download-file";

import { createSignedUrl } from "./signed-url";
import { useOnlineCommand } from "./use-online-command";

type Download = {
  startDownload: () => void;
  isPending: boolean;
  /** Stays 0 on the web, where the browser shows the progress. */
  receivedBytes: number;
};

/** Downloads the API's `path` to a file, after the queued edits are sent. */
export function useDownload(path: string, filename: string): Download {
  const [receivedBytes, setReceivedBytes] = useState(0);
  const { mutate, isPending } = useOnlineCommand(() =>
    downloadFile(createSignedUrl(path), filename, setReceivedBytes).finally(
      () => setReceivedBytes(0),
    ),
  );
  return {
    startDownload() {
      if (!isPending) mutate();
    },
    isPending,
    receivedBytes,
  };
}
