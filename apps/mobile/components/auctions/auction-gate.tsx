import type { ReactNode } from "react";

import type { Auction } from "@lotwright/core/entities/auction";
import type { Permission } from "@lotwright/core/permissions";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { usePermission } from "@/lib/session/hooks";
import {
  useAuctionScopeStatus,
  useCompanyScopeStatus,
  useRow,
} from "@/lib/sync/hooks";

type AuctionGateProps = {
  auctionId: string;
  permission?: Permission;
  children: (auction: Auction) => ReactNode;
};

/** Renders a screen once its auction is on the device and the role may see it. */
export function AuctionGate({
  auctionId,
  permission = "company.read",
  children,
}: AuctionGateProps): ReactNode {
  const isPermitted = usePermission(permission);
  const companyStatus = useCompanyScopeStatus();
  const auctionStatus = useAuctionScopeStatus(auctionId);
  const auction = useRow("auction", auctionId);

  if (!isPermitted) return <UnavailableScreen reason="forbidden" />;
  if (!auction)
    return (
      <UnavailableScreen
        reason={companyStatus === "ready" ? "notFound" : companyStatus}
      />
    );
  if (auctionStatus !== "ready")
    return <UnavailableScreen reason={auctionStatus} />;
  return children(auction);
}
