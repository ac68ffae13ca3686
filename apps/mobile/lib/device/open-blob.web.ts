export async function openBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
