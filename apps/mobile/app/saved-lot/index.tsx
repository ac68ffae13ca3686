import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import type { ReactNode } from "react";

import { ActionBar, Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { LibraryGate } from "@/components/library/library-gate";
import { SavedLotActions } from "@/components/library/saved-lot-actions";
import { SavedLotEditor } from "@/components/library/saved-lot-editor";
import { useRow } from "@/lib/sync/hooks";

export function SavedLotScreen({
  route,
}: StaticScreenProps<{ savedLotId: string }>): ReactNode {
  const navigation = useNavigation();
  const savedLot = useRow("savedLot", route.params.savedLotId);

  return (
    <LibraryGate>
      {savedLot ? (
        <Screen className="max-w-3xl">
          <ScreenHeader title="Saved lot" />
          <SavedLotEditor savedLot={savedLot} />
          <ActionBar>
            <SavedLotActions
              savedLots={[savedLot]}
              copyLabel="Copy to auction"
              onDeleted={() => navigation.goBack()}
            />
          </ActionBar>
        </Screen>
      ) : (
        <UnavailableScreen reason="notFound" />
      )}
    </LibraryGate>
  );
}
