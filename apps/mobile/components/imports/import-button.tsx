import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { usePermission } from "@/lib/session/hooks";

export function ImportButton(props: {
  size?: "large";
  isIconOnly?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  if (!usePermission("auction.manage")) return null;
  return (
    <Button
      {...props}
      icon="import"
      label="Import"
      onPress={() => navigation.navigate("Import")}
    />
  );
}
