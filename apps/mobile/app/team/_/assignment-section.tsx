import { type ReactNode, useState } from "react";

import { type Auction, isAuctionOpen } from "@lotwright/core/entities/auction";
import { AssignMembersDialog } from "@/components/team/assign-members-dialog";
import { Card, Section } from "@/components/ui/card";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { useTeamMembers } from "@/lib/session/hooks";
import { useAllRows } from "@/lib/sync/hooks";

export function AssignmentSection(): ReactNode {
  const members = useTeamMembers();
  const auctions = useAllRows("auction")
    .filter(isAuctionOpen)
    .sort((left, right) => left.title.localeCompare(right.title));
  const [selectedId, setSelectedId] = useState<string>();
  const selectedAuction = auctions.find(auction => auction.id === selectedId);
  if (auctions.length === 0) return null;

  const formatAssignees = ({ assignedMemberIds }: Auction): string =>
    members
      .filter(member => assignedMemberIds.includes(member.id))
      .map(member => member.name || member.email)
      .join(", ") || "No one assigned";

  return (
    <Section title="Assignments">
      <Card>
        {auctions.map(auction => (
          <ListItem
            key={auction.id}
            icon="gavel"
            title={auction.title}
            detail={formatAssignees(auction)}
            trailing={<ListChevron />}
            onPress={() => setSelectedId(auction.id)}
          />
        ))}
      </Card>
      {selectedAuction && (
        <AssignMembersDialog
          auction={selectedAuction}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Section>
  );
}
