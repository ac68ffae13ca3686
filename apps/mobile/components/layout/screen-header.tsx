import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

type HeaderProps = { title: string; children?: ReactNode };

/** The header of a pushed screen. `children` are its actions. */
export function ScreenHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 p-4 tablet:px-6 tablet:pt-6">
      <BackButton />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The large header of a tab's screen. `children` are its actions. */
export function TabHeader({
  title,
  subtitle,
  children,
}: HeaderProps & { subtitle?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-4 pt-5 pb-3 tablet:px-6 tablet:pt-6">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </View>
  );
}
