import { areEditsEqual, type PhotoEdit } from "@lotwright/core/photo-geometry";

export type EditSource = "gesture" | "wheel" | "nudge" | "shape" | "command";

export type EditHistory = {
  past: PhotoEdit[];
  present: PhotoEdit;
  future: PhotoEdit[];
  /** What produced `present`. */
  source: EditSource;
};

/** A run of edits from one of these sources is a single undo step. */
const COALESCED_SOURCES: EditSource[] = ["wheel", "nudge", "shape"];

export function createHistory(present: PhotoEdit): EditHistory {
  return { past: [], present, future: [], source: "command" };
}

export function pushEdit(
  history: EditHistory,
  edit: PhotoEdit,
  source: EditSource,
): EditHistory {
  const { past, present } = history;
  if (areEditsEqual(present, edit)) return history;
  const isCoalesced =
    source === history.source && COALESCED_SOURCES.includes(source);
  return {
    past: isCoalesced ? past : [...past, present],
    present: edit,
    future: [],
    source,
  };
}

export function undoEdit(history: EditHistory): EditHistory {
  const { past, present, future } = history;
  const previousEdit = past.at(-1);
  if (!previousEdit) return history;
  return {
    past: past.slice(0, -1),
    present: previousEdit,
    future: [present, ...future],
    source: "command",
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  const [nextEdit, ...future] = history.future;
  if (!nextEdit) return history;
  return {
    past: [...history.past, history.present],
    present: nextEdit,
    future,
    source: "command",
  };
}
