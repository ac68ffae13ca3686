import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import {
  PAPER_SIZES,
  type PrintDocument,
} from "@lotwright/core/print-document";

/** iOS rejects with this code when the user dismisses the print dialog. */
const PRINT_CANCELED_CODE = "ERR_PRINT_INCOMPLETE";

export async function printDocument({
  markup,
  paperSize,
}: PrintDocument): Promise<void> {
  await printAsync({ html: markup, ...PAPER_SIZES[paperSize] }).catch(
    (error: { code?: string }) => {
      if (error.code !== PRINT_CANCELED_CODE) throw error;
    },
  );
}

export async function shareAsPdf(
  { markup, paperSize }: PrintDocument,
  filename: string,
): Promise<void> {
  const { uri } = await printToFileAsync({
    html: markup,
    ...PAPER_SIZES[paperSize],
  });
  const namedFile = new File(Paths.cache, filename);
  if (namedFile.exists) namedFile.delete();
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
