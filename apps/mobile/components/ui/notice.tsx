import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { TONE_CLASSES, type Tone } from "./badge";
import { Icon, type IconName } from "./icon";
import type { Action } from "./menu";
import { Text } from "./text";

type NoticeProps = {
  message: string;
  tone: Tone;
  icon: IconName;
  action?: Action;
  className?: string;
};

/** An inline message with at most one action. */
export function Notice({
  message,
  tone,
  icon,
  action,
  className,
}: NoticeProps): ReactNode {
  const { surface, content } = TONE_CLASSES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={mergeClasses(
        "flex-row items-center gap-2 rounded-xl px-3.5",
        surface,
        className,
      )}
    >
      <Icon name={icon} size={16} className={content} />
      <Text variant="label" className={mergeClasses("flex-1 py-2.5", content)}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-70"
        >
          <Text
            className={mergeClasses("font-bold text-sm underline", content)}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
