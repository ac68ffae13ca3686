import type { ReactNode } from "react";

import { ROLE_LABELS } from "@lotwright/core/permissions";
import { Badge } from "@/components/ui/badge";
import { Card, Section } from "@/components/ui/card";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { ListItem } from "@/components/ui/list-item";
import { useCompany, useCurrentMember } from "@/lib/session/hooks";
import { endSession } from "@/lib/session/session";
import { getEngine } from "@/lib/session/workspace";

async function signOut(): Promise<void> {
  const canSignOut =
    getEngine().replica.store.getState().changes.length === 0 ||
    (await requestConfirmation({
      title: "Sign out with unsent work?",
      message:
        "Some of your work has not reached your team. It stays on this device, and is sent when you sign in here again.",
      confirmLabel: "Sign out anyway",
    }));
  if (canSignOut) await endSession();
}

export function AccountSection(): ReactNode {
  const member = useCurrentMember();
  const company = useCompany();

  return (
    <Section title="Account">
      <Card>
        <ListItem icon="user-round" title={member.name} detail={member.email} />
        {company && (
          <ListItem
            icon="building-2"
            title={company.name}
            trailing={<Badge tone="info" label={ROLE_LABELS[member.role]} />}
          />
        )}
        <ListItem
          icon="log-out"
          tone="neutral"
          title="Sign out"
          onPress={signOut}
        />
      </Card>
    </Section>
  );
}
