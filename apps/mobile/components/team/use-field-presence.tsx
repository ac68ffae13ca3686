import { useEffect } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { TextFieldProps } from "@/components/ui/text-field";
import { usePresentMembers } from "@/lib/presence/hooks";
import { getWorkspace } from "@/lib/session/workspace";

import { getMemberColor } from "./avatar";

type PresenceProps = Pick<
  TextFieldProps,
  "onFocus" | "onBlur" | "trailing" | "style"
>;

/** Returns the text field props that announce its focus and mark a colleague's. */
export function useFieldPresence(
  lotId: string,
  field: string,
  style: TextFieldProps["style"],
): PresenceProps {
  const { presence } = getWorkspace();
  const [editor] = usePresentMembers({ lotId, field });

  // Unmounting fires no blur event.
  useEffect(
    () => () => presence.blurField({ lotId, field }),
    [presence, lotId, field],
  );

  const handlers = {
    onFocus: () => presence.focusField({ lotId, field }),
    onBlur: () => presence.blurField({ lotId, field }),
  };
  if (!editor) return handlers;

  const color = getMemberColor(editor);
  return {
    ...handlers,
    style: [style, { boxShadow: `0 0 0 2px ${color}` }],
    trailing: (
      <View
        pointerEvents="none"
        className="-mt-2 mr-2 max-w-40 rounded-full px-2"
        style={{ backgroundColor: color }}
      >
        <Text
          numberOfLines={1}
          className="font-semibold text-[11px] text-white leading-[18px]"
        >
          {`being edited by ${editor.name.split(" ")[0]}`}
        </Text>
      </View>
    ),
  };
}
