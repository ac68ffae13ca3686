import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ToolbarButton } from "./toolbar-button";

export function BulkUploadButton({
  auctionId,
}: {
  auctionId: string;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ToolbarButton
      icon="image-up"
      label="Bulk upload"
      shortLabel="Upload"
      onPress={() => navigation.navigate("BulkUpload", { auctionId })}
    />
  );
}
