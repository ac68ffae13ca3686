import { useEffect, useRef } from "react";

import { moveCrop, resizeCrop, scaleCrop } from "@lotwright/core/crop/frame";
import {
  type CropShape,
  expandToShape,
  getShapeRatio,
  resolveShape,
} from "@lotwright/core/crop/shapes";
import {
  type Crop,
  createEdit,
  FULL_CROP,
  IDENTITY_EDIT,
  type PhotoEdit,
  rotateEdit,
} from "@lotwright/core/photo-geometry";
import { useCropPreferences } from "@/lib/photos/crop-preferences";
import {
  type EditableImage,
  hasKnownSize,
  type ImageEdit,
} from "@/lib/photos/editable-image";
import { proposeCrop } from "@/lib/photos/propose-crop";
import { showToast } from "@/lib/toast";

import { type EditSource, pushEdit, redoEdit, undoEdit } from "./edit-history";
import { type EditDraft, useEditDraft } from "./use-edit-draft";

export type CropCommands = EditDraft & {
  shape: CropShape;
  /** The locked `w / h` of the normalized crop, or null if it is free. */
  ratio: number | null;
  applyEdit: (edit: PhotoEdit, source: EditSource) => void;
  selectShape: (shape: CropShape) => void;
  rotateImage: (degrees: number) => void;
  /** `x` and `y` are fractions of the image, here and in `resizeFrame`. */
  moveFrame: (x: number, y: number) => void;
  resizeFrame: (x: number, y: number) => void;
  scaleFrame: (factor: number) => void;
  runAutoCrop: () => Promise<void>;
  applyToAll: () => void;
  resetEdit: () => void;
  undoEdit: () => void;
  redoEdit: () => void;
};

export function useCropCommands(
  image: EditableImage,
  images: readonly EditableImage[],
  onSave: (edits: ImageEdit[]) => void,
): CropCommands {
  const draft = useEditDraft(image, onSave);
  const { present: edit, past, source } = draft.history;
  const preferredShape = useCropPreferences(state => state.shape);
  const shape = resolveShape(edit, preferredShape, image);
  const ratio = getShapeRatio(shape, image, edit.rotation);
  const crop = edit.crop ?? FULL_CROP;

  const openImageId = useRef<string>(null);
  useEffect(() => {
    openImageId.current = image.id;
    return () => {
      openImageId.current = null;
    };
  }, [image.id]);

  function applyEdit(nextEdit: PhotoEdit, nextSource: EditSource): void {
    if (hasKnownSize(image))
      draft.updateHistory(history => pushEdit(history, nextEdit, nextSource));
  }

  function nudgeFrame(nextCrop: Crop): void {
    applyEdit(createEdit(edit.rotation, nextCrop), "nudge");
  }

  function selectShape(nextShape: CropShape): void {
    useCropPreferences.setState({ shape: nextShape });
    if (nextShape === "Free") return;
    // Shapes tried in a row start from the same frame, or it would keep growing.
    const baseEdit = source === "shape" ? (past.at(-1) ?? edit) : edit;
    applyEdit(expandToShape(baseEdit, nextShape, image), "shape");
  }

  /** Keeps a rotation that was made while `proposal` was computed. */
  function applyProposal(proposal: PhotoEdit): void {
    draft.updateHistory(history => {
      const degrees = history.present.rotation - proposal.rotation;
      return pushEdit(history, rotateEdit(proposal, degrees), "command");
    });
  }

  async function runAutoCrop(): Promise<void> {
    try {
      const proposal = await proposeCrop({ ...image, ...edit }, shape);
      if (openImageId.current !== image.id) return;
      if (proposal) applyProposal(proposal);
      else
        showToast({
          message: "No plain backdrop to trim, so the frame stays as it is",
        });
    } catch {
      showToast({
        message: "This photo is not on this device yet",
        isError: true,
      });
    }
  }

  function getMatchingEdit(otherImage: EditableImage): PhotoEdit {
    const rotatedEdit =
      otherImage.id === image.id
        ? edit
        : rotateEdit(otherImage, edit.rotation - otherImage.rotation);
    return hasKnownSize(otherImage)
      ? expandToShape(rotatedEdit, shape, otherImage)
      : rotatedEdit;
  }

  return {
    ...draft,
    shape,
    ratio,
    applyEdit,
    selectShape,
    runAutoCrop,
    rotateImage: degrees => applyEdit(rotateEdit(edit, degrees), "command"),
    moveFrame: (x, y) => nudgeFrame(moveCrop(crop, { x, y })),
    resizeFrame: (x, y) =>
      nudgeFrame(
        resizeCrop(
          crop,
          x === 0 ? { x: 0, y: 1 } : { x: 1, y: 0 },
          { x, y },
          ratio,
        ),
      ),
    scaleFrame: factor => nudgeFrame(scaleCrop(crop, factor)),
    applyToAll() {
      onSave(
        images.map(otherImage => ({
          id: otherImage.id,
          edit: getMatchingEdit(otherImage),
        })),
      );
      draft.discardDraft();
    },
    resetEdit: () => applyEdit(IDENTITY_EDIT, "command"),
    undoEdit: () => draft.updateHistory(undoEdit),
    redoEdit: () => draft.updateHistory(redoEdit),
  };
}
