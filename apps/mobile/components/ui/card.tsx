import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Text } from "./text";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        "overflow-hidden rounded-2xl border border-line bg-card",
        className,
      )}
      {...props}
    />
  );
}

/** A titled group on a screen. */
export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
