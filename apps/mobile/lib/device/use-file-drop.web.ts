import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { wrapBrowserFiles } from "./browser-file.web";
import type { PickedFile } from "./picked-file";

/** `readEntries` returns one batch per call, and an empty batch at the end. */
async function readDirectoryFiles(
  reader: FileSystemDirectoryReader,
): Promise<File[]> {
  const entries = await new Promise<FileSystemEntry[]>((resolve, reject) =>
    reader.readEntries(resolve, reject),
  );
  if (entries.length === 0) return [];
  const files = await Promise.all(entries.map(readEntryFiles));
  return [...files.flat(), ...(await readDirectoryFiles(reader))];
}

async function readEntryFiles(entry: FileSystemEntry): Promise<File[]> {
  if (entry.name.startsWith(".")) return [];
  if (entry.isDirectory)
    return readDirectoryFiles(
      (entry as FileSystemDirectoryEntry).createReader(),
    );
  return [
    await new Promise<File>((resolve, reject) =>
      (entry as FileSystemFileEntry).file(resolve, reject),
    ),
  ];
}

async function readItemFiles(item: DataTransferItem): Promise<File[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return readEntryFiles(entry);
  const file = item.getAsFile();
  return file ? [file] : [];
}

/** Accepts files and directories dropped on the focused screen. Returns true during a drag. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void): boolean {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  const handleDragEvent = useEffectEvent(async (event: DragEvent) => {
    if (!event.dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    setIsDragging(event.type === "dragover" || event.relatedTarget !== null);
    if (event.type !== "drop") return;
    const files = await Promise.all(
      Array.from(event.dataTransfer.items, readItemFiles),
    );
    onDrop(wrapBrowserFiles(files.flat()));
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"] as const)
      window.addEventListener(type, event => handleDragEvent(event), {
        signal: controller.signal,
      });
    return () => controller.abort();
  }, [isFocused]);

  return isDragging;
}
