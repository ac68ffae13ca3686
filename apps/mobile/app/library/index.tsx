import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";
import { LibraryGate } from "@/components/library/library-gate";

import { LibraryBrowser } from "./_/library-browser";

export function LibraryScreen({
  route,
}: StaticScreenProps<{ folderId?: string } | undefined>): ReactNode {
  return (
    <LibraryGate>
      <LibraryBrowser folderId={route.params?.folderId} />
    </LibraryGate>
  );
}

export function AddFromLibraryScreen({
  route,
}: StaticScreenProps<{ auctionId: string; folderId?: string }>): ReactNode {
  const { auctionId, folderId } = route.params;
  return (
    <AuctionGate auctionId={auctionId} permission="library.manage">
      {() => <LibraryBrowser folderId={folderId} targetAuctionId={auctionId} />}
    </AuctionGate>
  );
}
