import { getDocumentAsync } from "expo-document-picker";

export type PickedDocument = { name: string; uri: string; byteCount: number };

/** Resolves to null if canceled. Any type is offered, since systems disagree on a CSV's MIME type. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  return asset
    ? { name: asset.name, uri: asset.uri, byteCount: asset.size ?? 0 }
    : null;
}
