import type { Company } from "@lotwright/core/entities/company";
import type { Member } from "@lotwright/core/entities/member";
import type { Currency } from "@lotwright/core/money";
import { hasPermission, type Permission } from "@lotwright/core/permissions";
import { useAllRows, useReplica, useRow } from "@/lib/sync/hooks";

import { getWorkspace } from "./workspace";

export function useCurrentMember(): Member {
  const { member } = getWorkspace().session;
  return useRow("member", member.id) ?? member;
}

/** Lists the active and invited members, sorted by name. */
export function useTeamMembers(): Member[] {
  return useAllRows("member")
    .filter(member => member.status !== "removed")
    .sort((left, right) =>
      (left.name || left.email).localeCompare(right.name || right.email),
    );
}

/** Undefined until the first pull on this device. */
export function useCompany(): Company | undefined {
  return useRow("company", getWorkspace().session.member.companyId);
}

export function useCurrency(): Currency {
  return useCompany()?.currency ?? "USD";
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentMember().role, permission);
}

/** Like `usePermission`, but false in a merged auction, which is read-only. */
export function useWritePermission(
  permission: Permission,
  auctionId: string,
): boolean {
  const isMerged = useReplica(
    replica => replica.findRow("auction", auctionId)?.status === "merged",
  );
  return usePermission(permission) && !isMerged;
}
