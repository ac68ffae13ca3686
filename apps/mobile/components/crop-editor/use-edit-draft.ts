import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { createStore, useStore } from "zustand";

import type { EditableImage, ImageEdit } from "@/lib/photos/editable-image";

import { createHistory, type EditHistory } from "./edit-history";

type Draft = { imageId: string; history: EditHistory };

export type EditDraft = {
  history: EditHistory;
  updateHistory: (update: (history: EditHistory) => EditHistory) => void;
  saveDraft: () => void;
  discardDraft: () => void;
};

/** Holds the unsaved edits of `image`, and saves them when the user leaves it. */
export function useEditDraft(
  image: EditableImage,
  onSave: (edits: ImageEdit[]) => void,
): EditDraft {
  // A store and not state, so that a discard just before unmounting takes effect.
  const [store] = useState(() => createStore<Draft | null>(() => null));
  const { rotation, crop } = image;
  const savedHistory = useMemo(
    () => createHistory({ rotation, crop }),
    [rotation, crop],
  );

  function getHistory(draft: Draft | null): EditHistory {
    return draft?.imageId === image.id ? draft.history : savedHistory;
  }

  function discardDraft(): void {
    store.setState(null, true);
  }

  function saveDraft(): void {
    const draft = store.getState();
    if (draft) onSave([{ id: draft.imageId, edit: draft.history.present }]);
    discardDraft();
  }

  const saveDraftOf = useEffectEvent((imageId: string) => {
    if (store.getState()?.imageId === imageId) saveDraft();
  });
  useEffect(() => () => saveDraftOf(image.id), [image.id]);

  return {
    history: getHistory(useStore(store)),
    updateHistory: update =>
      store.setState(
        draft => ({ imageId: image.id, history: update(getHistory(draft)) }),
        true,
      ),
    saveDraft,
    discardDraft,
  };
}
