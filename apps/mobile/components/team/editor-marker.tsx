import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { usePresentMembers } from "@/lib/presence/hooks";
import type { FocusedField } from "@/lib/presence/presence-tracker";

import { getMemberColor } from "./avatar";

/** Outlines its parent and names the colleague who has `field` open, if any. */
export function EditorMarker({ lotId, field }: FocusedField): ReactNode {
  const [editor] = usePresentMembers({ lotId, field });
  if (!editor) return null;

  const color = getMemberColor(editor);
  return (
    <View
      pointerEvents="none"
      className="absolute -inset-0.5 items-end rounded-[16px] border-2"
      style={{ borderColor: color }}
    >
      <View
        className="mx-2 -mt-1.5 max-w-40 rounded-full px-2"
        style={{ backgroundColor: color }}
      >
        <Text
          numberOfLines={1}
          className="font-semibold text-[11px] text-white leading-[18px]"
        >
          {`being edited by ${editor.name.split(" ")[0]}`}
        </Text>
      </View>
    </View>
  );
}
