import { type ReactNode, useState } from "react";

import { formatCount } from "@lotwright/core/text";
import { Screen, ScreenScrollView } from "@/components/layout/screen";
import { TabHeader } from "@/components/layout/screen-header";
import { UnavailableState } from "@/components/layout/unavailable-screen";
import { Button } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useCompany, usePermission, useTeamMembers } from "@/lib/session/hooks";
import { useIsOnline } from "@/lib/sync/hooks";

import { AssignmentSection } from "./_/assignment-section";
import { CompanySection } from "./_/company-section";
import { InviteDialog } from "./_/invite-dialog";
import { MemberRow } from "./_/member-row";

export function TeamScreen(): ReactNode {
  const canManage = usePermission("company.manage");
  const isOnline = useIsOnline();
  const company = useCompany();
  const members = useTeamMembers();
  const [isInviting, setIsInviting] = useState(false);

  if (!canManage || !company) {
    const loadStatus = isOnline ? "loading" : "unavailable";
    return (
      <Screen className="max-w-3xl">
        <TabHeader title="Team" />
        <UnavailableState reason={canManage ? loadStatus : "forbidden"} />
      </Screen>
    );
  }

  const activeMembers = members.filter(member => member.status === "active");
  const invitedMembers = members.filter(member => member.status === "invited");
  return (
    <Screen className="max-w-3xl">
      <TabHeader
        title="Team"
        subtitle={
          <Text variant="caption">
            {formatCount(activeMembers.length, "member")}
          </Text>
        }
      >
        <Button
          variant="primary"
          icon="user-round-plus"
          label={isOnline ? "Invite" : NEEDS_CONNECTION_MESSAGE}
          disabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      </TabHeader>
      <ScreenScrollView>
        {invitedMembers.length > 0 && (
          <Section title="Invites">
            <Card>
              {invitedMembers.map(member => (
                <MemberRow key={member.id} member={member} />
              ))}
            </Card>
          </Section>
        )}
        <Section title="Members">
          <Card>
            {activeMembers.map(member => (
              <MemberRow key={member.id} member={member} />
            ))}
          </Card>
        </Section>
        <CompanySection company={company} />
        <AssignmentSection />
      </ScreenScrollView>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
