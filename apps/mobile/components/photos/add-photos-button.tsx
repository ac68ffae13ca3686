import type { ReactNode, Ref } from "react";
import { Pressable, type View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

type AddPhotosButtonProps = {
  icon: IconName;
  onPress: () => void;
  ref?: Ref<View>;
};

/** The tile at the end of a photo strip. */
export function AddPhotosButton({
  icon,
  ...props
}: AddPhotosButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Add photos"
      className="h-[84px] min-w-[52px] max-w-[84px] grow items-center justify-center gap-0.5 rounded-xl border border-primary border-dashed hover:bg-tint active:bg-tint tablet:size-36 tablet:max-w-36 web:-outline-offset-2"
      {...props}
    >
      <Icon name={icon} size={22} className="text-primary" />
      <Text className="font-semibold text-primary text-xs">Add</Text>
    </Pressable>
  );
}
