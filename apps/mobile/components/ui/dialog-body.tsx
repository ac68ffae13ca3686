import {
  createContext,
  type ReactNode,
  useContext,
  useRef,
  useState,
} from "react";
import { ScrollView, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

const ScrollToEndContext = createContext<(() => void) | undefined>(undefined);

/** Returns a function that scrolls the enclosing dialog to its end, if there is a dialog. */
export function useScrollDialogToEnd(): (() => void) | undefined {
  return useContext(ScrollToEndContext);
}

/** A dialog's content. When it overflows, it takes keyboard focus and ends in a divider. */
export function DialogBody({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(
    Number.POSITIVE_INFINITY,
  );
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > 1;

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={isOverflowing ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-5 pb-2"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <ScrollToEndContext value={() => scrollRef.current?.scrollToEnd()}>
          {children}
        </ScrollToEndContext>
      </ScrollView>
      <View
        className={mergeClasses(
          "h-3 border-t",
          isOverflowing ? "border-line" : "border-transparent",
        )}
      />
    </>
  );
}
