import { File, Paths } from "expo-file-system";
import {
  type FilePrintOptions,
  printAsync,
  printToFileAsync,
} from "expo-print";
import { shareAsync } from "expo-sharing";

import {
  PAPER_SIZES,
  type PrintDocument,
} from "@lotwright/core/print-document";

/** iOS rejects with this code when the user dismisses the print dialog. */
const PRINT_CANCELED_CODE = "ERR_PRINT_INCOMPLETE";

/** In points. iOS takes margins from this option, and Android from the `@page` rule. */
const IOS_MARGINS = { top: 24, right: 24, bottom: 24, left: 24 };

function getPrintOptions({
  markup,
  paperSize,
}: PrintDocument): FilePrintOptions {
  return { html: markup, margins: IOS_MARGINS, ...PAPER_SIZES[paperSize] };
}

export async function printDocument(document: PrintDocument): Promise<void> {
  await printAsync(getPrintOptions(document)).catch(
    (error: { code?: string }) => {
      if (error.code !== PRINT_CANCELED_CODE) throw error;
    },
  );
}

export async function shareAsPdf(
  document: PrintDocument,
  filename: string,
): Promise<void> {
  const { uri } = await printToFileAsync(getPrintOptions(document));
  const namedFile = new File(Paths.cache, filename);
  if (namedFile.exists) namedFile.delete();
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
