import { File } from "expo-file-system";

/** Returns the local file at `uri` in a form that a multipart request accepts. */
export async function openBlob(uri: string): Promise<Blob> {
  return new File(uri);
}
