import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import {
  buildStatementDocument,
  formatStatementCsv,
  type Statement,
} from "@lotwright/core/consigners/statement";
import { buildFilename, formatCount } from "@lotwright/core/text";
import { ConsignerFormDialog } from "@/components/consigners/consigner-form-dialog";
import { Button } from "@/components/ui/button";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { Menu } from "@/components/ui/menu";
import { shareAsPdf } from "@/lib/device/print";
import { shareCsv } from "@/lib/device/share-csv";
import { getEngine } from "@/lib/session/workspace";
import { useLayout } from "@/lib/theme/use-layout";
import { showToast } from "@/lib/toast";

function showShareError(): void {
  showToast({
    message: "The statement could not be shared. Try again.",
    isError: true,
  });
}

export function ConsignerActions({
  statement,
}: {
  statement: Statement;
}): ReactNode {
  const { consigner, lots, auctionTitle } = statement;
  const navigation = useNavigation();
  const isPhone = useLayout() === "phone";
  const [isFormOpen, setIsFormOpen] = useState(false);
  const basename = buildFilename(
    `${auctionTitle} ${consigner.code}`,
    "statement",
  );

  async function deleteConsigner(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${consigner.name}?`,
      message:
        lots.length > 0
          ? `${formatCount(lots.length, "lot")} will stay in the auction with no consigner.`
          : "No lots are linked to this consigner.",
      confirmLabel: "Delete consigner",
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await getEngine().mutations.deleteRow("consigner", consigner.id);
  }

  return (
    <>
      <Menu
        label="Share statement"
        renderTrigger={props => (
          <Button
            variant="primary"
            icon="share"
            label="Share statement"
            isIconOnly={isPhone}
            {...props}
          />
        )}
        actions={[
          {
            icon: "file-text",
            label: "PDF",
            onPress: () =>
              shareAsPdf(
                buildStatementDocument(statement),
                `${basename}.pdf`,
              ).catch(showShareError),
          },
          {
            icon: "table",
            label: "CSV",
            onPress: () =>
              shareCsv(formatStatementCsv(statement), `${basename}.csv`).catch(
                showShareError,
              ),
          },
        ]}
      />
      <Menu
        label="Consigner actions"
        actions={[
          {
            icon: "pencil",
            label: "Edit consigner",
            onPress: () => setIsFormOpen(true),
          },
          {
            icon: "trash-2",
            label: "Delete consigner",
            isDestructive: true,
            onPress: deleteConsigner,
          },
        ]}
      />
      {isFormOpen && (
        <ConsignerFormDialog
          auctionId={consigner.auctionId}
          consigner={consigner}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
