import type { PrintDocument } from "@lotwright/core/print-document";

let printFrame: HTMLIFrameElement | undefined;

/** Prints from an iframe, because expo-print prints the whole page on the web. */
export async function printDocument({ markup }: PrintDocument): Promise<void> {
  // `print` may return before its dialog closes, so the frame stays until the next call.
  printFrame?.remove();
  const frame = document.createElement("iframe");
  printFrame = frame;
  frame.title = "Print preview";
  frame.style.cssText =
    "position: fixed; width: 0; height: 0; visibility: hidden";
  frame.srcdoc = markup;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser saves a PDF from its print dialog, and chooses the filename itself. */
export function shareAsPdf(
  printable: PrintDocument,
  _filename: string,
): Promise<void> {
  return printDocument(printable);
}
