import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

/** Each value of `keysByDescription` is a space-separated list of key names. */
export function ShortcutList({
  keysByDescription,
}: {
  keysByDescription: Record<string, string>;
}): ReactNode {
  return (
    <View className="gap-1.5 border-line border-t pt-3">
      {Object.entries(keysByDescription).map(([description, keys]) => (
        <View key={description} className="flex-row items-center gap-1">
          <Text variant="caption" className="flex-1">
            {description}
          </Text>
          {keys.split(" ").map(key => (
            <Text
              key={key}
              className="min-w-6 rounded-md bg-tint px-1.5 py-0.5 text-center font-semibold text-xs"
            >
              {key}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
