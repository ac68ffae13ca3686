import { shareBytes } from "./share-bytes";

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";

export function shareCsv(csv: string, filename: string): Promise<void> {
  return shareBytes(new TextEncoder().encode(BYTE_ORDER_MARK + csv), filename);
}
