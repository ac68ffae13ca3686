import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { CROP_SHORTCUT_KEYS } from "@/components/crop-editor/crop-shortcuts";
import { Section } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { ShortcutList } from "@/components/ui/shortcut-list";
import { Text } from "@/components/ui/text";

const SHORTCUT_COLUMNS: Record<string, Record<string, string>>[] = [
  {
    Lots: {
      "Previous, next lot": "Alt ↑ ↓",
      "Approve and next": "Ctrl Enter",
      "Edit the title": "E",
      Regenerate: "R",
      "Review at full size": "F",
      "Previous, next photo": "← →",
      "Zoom at full size": "Z",
    },
    Photos: {
      "Select all": "Ctrl A",
      "Rotate right, left": "R L",
      "Auto crop": "A",
      "Move, delete": "M Del",
      "Clear the selection": "Esc",
    },
  },
  {
    Camera: { "Take a photo": "Space", "Next lot": "Enter" },
    "Photo editor": CROP_SHORTCUT_KEYS,
  },
];

export function ShortcutsButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-xl hover:opacity-80 web:focus-visible:outline-tag"
      >
        <Icon name="keyboard" size={15} className="text-white" />
        <Text variant="caption" className="text-white">
          Keyboard shortcuts
        </Text>
      </Pressable>
      {isOpen && (
        <Dialog
          title="Keyboard shortcuts"
          width={680}
          onClose={() => setIsOpen(false)}
        >
          <View className="flex-row gap-8">
            {SHORTCUT_COLUMNS.map(column => (
              <View key={Object.keys(column).join()} className="flex-1 gap-5">
                {Object.entries(column).map(([title, keysByDescription]) => (
                  <Section key={title} title={title}>
                    <ShortcutList keysByDescription={keysByDescription} />
                  </Section>
                ))}
              </View>
            ))}
          </View>
          <Text variant="caption">
            On a Mac, use Command for Ctrl and Option for Alt.
          </Text>
        </Dialog>
      )}
    </>
  );
}
