import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { idSchema } from "@lotwright/core/entities/base";
import type { Member } from "@lotwright/core/entities/member";
import type { PresenceLocation } from "@lotwright/core/realtime";
import { getWorkspace, useSessionStore } from "@/lib/session/workspace";
import { useAllRows } from "@/lib/sync/hooks";

/** Lists the colleagues whose location matches each given property. */
export function usePresentMembers({
  auctionId,
  lotId,
  field,
}: Partial<PresenceLocation>): Member[] {
  const isMatch = (peer: PresenceLocation): boolean =>
    (!auctionId || peer.auctionId === auctionId) &&
    (!lotId || peer.lotId === lotId) &&
    (!field || peer.field === field);
  const memberIds = useStore(
    getWorkspace().presence.store,
    useShallow(({ peers }) =>
      peers
        .filter(isMatch)
        .map(peer => peer.memberId)
        .sort(),
    ),
  );
  return useAllRows("member").filter(member => memberIds.includes(member.id));
}

/** Announces the auction and lot in `routeParams` while the app is in the foreground. */
export function useAnnouncedLocation(
  routeParams: { auctionId?: unknown; lotId?: unknown } = {},
): void {
  const presence = useSessionStore(state => state.workspace?.presence);
  const auctionId = idSchema.safeParse(routeParams.auctionId).data ?? null;
  const lotId = idSchema.safeParse(routeParams.lotId).data ?? null;

  useEffect(() => {
    function announceLocation(): void {
      if (AppState.currentState === "background")
        presence?.setLocation(null, null);
      else presence?.setLocation(auctionId, lotId);
    }
    announceLocation();
    const subscription = AppState.addEventListener("change", announceLocation);
    return () => subscription.remove();
  }, [presence, auctionId, lotId]);
}
