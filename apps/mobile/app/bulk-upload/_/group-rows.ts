import type {
  GroupedPhoto,
  PhotoGroup,
} from "@lotwright/core/bulk-upload/types";
import { chunkItems } from "@lotwright/core/collections";

/** One line of a group's photos. The list virtualizes these, since a group can be huge. */
export type GroupRow = {
  key: string;
  group: PhotoGroup;
  previousGroup: PhotoGroup | undefined;
  photos: GroupedPhoto[];
  isFirst: boolean;
  isLast: boolean;
};

export function buildGroupRows(
  groups: readonly PhotoGroup[],
  columnCount: number,
): GroupRow[] {
  return groups.flatMap((group, groupIndex) =>
    chunkItems(group.photos, columnCount).map((photos, rowIndex, chunks) => ({
      key: `${group.id}/${rowIndex}`,
      group,
      previousGroup: groups[groupIndex - 1],
      photos,
      isFirst: rowIndex === 0,
      isLast: rowIndex === chunks.length - 1,
    })),
  );
}
