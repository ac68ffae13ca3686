import type { ReactNode } from "react";
import { View } from "react-native";

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

/** The loading state of a list. */
export function ListSkeleton(): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-5 p-3">
      {ROW_OPACITIES.map(opacity => (
        <View
          key={opacity}
          className="flex-row items-center gap-3"
          style={{ opacity }}
        >
          <View className="size-14 rounded-xl bg-neutral" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-2/3 rounded-full bg-neutral" />
            <View className="h-4 w-1/3 rounded-full bg-neutral" />
          </View>
        </View>
      ))}
    </View>
  );
}
