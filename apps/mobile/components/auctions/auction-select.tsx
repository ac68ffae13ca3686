import type { ReactNode } from "react";

import type { Auction } from "@lotwright/core/entities/auction";
import type { Action } from "@/components/ui/menu";
import { SelectField } from "@/components/ui/select-field";
import { useAllRows } from "@/lib/sync/hooks";

type AuctionSelectProps = {
  label: string;
  value: string | undefined;
  onChange: (auctionId: string | undefined) => void;
  isOffered: (auction: Auction) => boolean;
  /** Adds a first option whose value is undefined. */
  emptyLabel?: string;
  extraAction?: Action;
};

export function AuctionSelect({
  isOffered,
  emptyLabel,
  ...selectProps
}: AuctionSelectProps): ReactNode {
  const options = useAllRows("auction")
    .filter(isOffered)
    .map(({ id, title }) => ({ value: id, label: title }));
  return (
    <SelectField
      {...selectProps}
      options={
        emptyLabel
          ? [{ value: undefined, label: emptyLabel }, ...options]
          : options
      }
    />
  );
}
