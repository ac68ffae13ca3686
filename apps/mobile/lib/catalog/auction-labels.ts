import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

import type { AuctionStatus } from "@lotwright/core/entities/auction";

export const AUCTION_STATUS_LABELS: Record<AuctionStatus, string> = {
  draft: "Draft",
  live: "Live",
  closed: "Closed",
  merged: "Merged",
};

/** Formats a plain date. `parseISO` reads it as local, so no time zone shifts it. */
export function formatSaleDate(saleDate: string | null): string {
  if (!saleDate) return "No date yet";
  const date = parseISO(saleDate);
  return format(date, isThisYear(date) ? "MMM d" : "MMM d, yyyy");
}
