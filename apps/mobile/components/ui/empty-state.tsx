import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** Fills a space that has no content. `children` are the actions. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1 px-6 py-10">
      <View className="mb-4 size-28 items-center justify-center rounded-full bg-tint">
        <View className="absolute top-4 right-4 size-16 rotate-12 rounded-2xl bg-tag" />
        <View className="size-16 -rotate-6 items-center justify-center rounded-2xl border border-line bg-card">
          <Icon name={icon} size={30} className="text-primary" />
        </View>
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text className="max-w-xs text-center text-muted">{message}</Text>
      ) : null}
      <View className="mt-4 flex-row flex-wrap justify-center gap-2">
        {children}
      </View>
    </View>
  );
}
