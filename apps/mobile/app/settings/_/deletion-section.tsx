import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { isSoleAdmin } from "@lotwright/core/entities/member";
import { Card } from "@/components/ui/card";
import { requestChoice } from "@/components/ui/choice-dialog";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { useCurrentMember, useTeamMembers } from "@/lib/session/hooks";

import { DeletionDialog, type DeletionTarget } from "./deletion-dialog";

export function DeletionSection(): ReactNode {
  const navigation = useNavigation();
  const canLeaveCompany = !isSoleAdmin(useCurrentMember(), useTeamMembers());
  const [target, setTarget] = useState<DeletionTarget>();

  async function chooseTarget(): Promise<void> {
    if (canLeaveCompany) return setTarget("account");
    const choice = await requestChoice({
      title: "You are the only administrator",
      message:
        "Transfer the company by making another member an administrator, or delete it with your account.",
      choices: [
        { value: "transfer", label: "Transfer in Team" },
        { value: "delete", label: "Delete company", variant: "danger" },
      ],
    });
    if (choice === "transfer") navigation.navigate("Tabs", { screen: "Team" });
    if (choice === "delete") setTarget("company");
  }

  return (
    <Card>
      <ListItem
        icon="trash-2"
        tone="danger"
        title="Delete account"
        trailing={<ListChevron />}
        onPress={chooseTarget}
      />
      {target && (
        <DeletionDialog target={target} onClose={() => setTarget(undefined)} />
      )}
    </Card>
  );
}
