import { buildFilename } from "@lotwright/core/text";

export function createCsvFile(
  csv: string,
  title: string,
  suffix: string,
): File {
  return new File([csv], buildFilename(title, suffix), {
    type: "text/csv; charset=utf-8",
  });
}
