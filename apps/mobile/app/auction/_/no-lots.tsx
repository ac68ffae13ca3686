import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useLayout } from "@/lib/theme/use-layout";

/** An auction's empty state. On a phone, its actions are the toolbar's and the action bar's. */
export function NoLots({ auctionId }: { auctionId: string }): ReactNode {
  const navigation = useNavigation();
  const isPhone = useLayout() === "phone";
  return (
    <EmptyState
      icon="camera"
      title="No lots yet"
      message="Shoot each item, or upload photos that you already have. Lots are numbered as you go."
    >
      {!isPhone && (
        <>
          <Button
            variant="primary"
            size="large"
            icon="image-up"
            label="Upload photos"
            onPress={() => navigation.navigate("BulkUpload", { auctionId })}
          />
          <Button
            size="large"
            icon="camera"
            label="Open camera"
            onPress={() => navigation.navigate("Camera", { auctionId })}
          />
        </>
      )}
    </EmptyState>
  );
}
