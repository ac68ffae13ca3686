import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import type { ReactNode } from "react";

import { MIN_MERGE_SOURCES } from "@lotwright/core/contract/auctions";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { usePermission } from "@/lib/session/hooks";
import { useAllRows, useCompanyScopeStatus } from "@/lib/sync/hooks";

import { MergeForm } from "./_/merge-form";

/** `auctionIds` is a comma-separated list, in source order. */
type MergeParams = { auctionIds: string };

export function MergeScreen({
  route,
}: StaticScreenProps<MergeParams>): ReactNode {
  const navigation = useNavigation();
  const canManage = usePermission("auction.manage");
  const status = useCompanyScopeStatus();
  const auctions = useAllRows("auction");
  const sources = route.params.auctionIds
    .split(",")
    .flatMap(id => auctions.find(auction => auction.id === id) ?? []);

  if (!canManage) return <UnavailableScreen reason="forbidden" />;
  if (status !== "ready") return <UnavailableScreen reason={status} />;
  if (sources.length < MIN_MERGE_SOURCES)
    return <UnavailableScreen reason="notFound" />;
  return (
    <MergeForm
      sources={sources}
      onReorder={ids =>
        navigation.dispatch(
          CommonActions.setParams({ auctionIds: ids.join(",") }),
        )
      }
    />
  );
}
