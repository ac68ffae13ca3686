import { type ReactNode, useState } from "react";

import { ROLE_LABELS } from "@lotwright/core/permissions";
import { Badge } from "@/components/ui/badge";
import { Card, Section } from "@/components/ui/card";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { useCompany, useCurrentMember } from "@/lib/session/hooks";
import { endSession } from "@/lib/session/session";
import { getEngine } from "@/lib/session/workspace";
import { hasUnconfirmedVoiceWork } from "@/lib/voice/use-voice-batch";

import { NameDialog } from "./name-dialog";
import { PasswordDialog } from "./password-dialog";

async function signOut(): Promise<void> {
  const hasUnsentWork =
    getEngine().replica.store.getState().changes.length > 0 ||
    (await hasUnconfirmedVoiceWork());
  const canSignOut =
    !hasUnsentWork ||
    (await requestConfirmation({
      title: "Sign out with unsent work?",
      message:
        "Some of your work has not reached your team. Edits, photos and unconfirmed dictation stay on this device until you sign in here again.",
      confirmLabel: "Sign out anyway",
    }));
  if (canSignOut) await endSession();
}

export function AccountSection(): ReactNode {
  const member = useCurrentMember();
  const company = useCompany();
  const [openDialog, setOpenDialog] = useState<"name" | "password">();
  const closeDialog = (): void => setOpenDialog(undefined);

  return (
    <Section title="Account">
      <Card>
        <ListItem
          icon="user-round"
          title={member.name}
          detail={member.email}
          trailing={<ListChevron />}
          onPress={() => setOpenDialog("name")}
        />
        {company && (
          <ListItem
            icon="building-2"
            title={company.name}
            trailing={<Badge tone="info" label={ROLE_LABELS[member.role]} />}
          />
        )}
        <ListItem
          icon="key-round"
          title="Change password"
          trailing={<ListChevron />}
          onPress={() => setOpenDialog("password")}
        />
        <ListItem
          icon="log-out"
          tone="neutral"
          title="Sign out"
          onPress={signOut}
        />
      </Card>
      {openDialog === "name" && (
        <NameDialog name={member.name} onClose={closeDialog} />
      )}
      {openDialog === "password" && <PasswordDialog onClose={closeDialog} />}
    </Section>
  );
}
