import { formatCents, parseHundredths } from "../amount-arithmetic";
import type { Lot } from "../entities/lot";

/** Amounts are decimal strings. */
export type ConsignerReport = {
  lotCount: number;
  soldCount: number;
  hammerTotal: string;
  commission: string;
  netDue: string;
};

/** Returns what a sold lot brought, for all of its items; null if unsold or unpriced. */
export function getHammerAmount(lot: Lot): string | null {
  return lot.saleResult === "sold" ? lot.hammerPrice : null;
}

/** The commission is computed once on the total, and rounded half up. */
export function buildConsignerReport(
  lots: readonly Lot[],
  commissionPct: string | null,
): ConsignerReport {
  const hammerCents = lots.reduce(
    (sum, lot) => sum + parseHundredths(getHammerAmount(lot) ?? "0"),
    0n,
  );
  const basisPoints = parseHundredths(commissionPct ?? "0");
  const commissionCents = (hammerCents * basisPoints + 5000n) / 10000n;
  return {
    lotCount: lots.length,
    soldCount: lots.filter(lot => lot.saleResult === "sold").length,
    hammerTotal: formatCents(hammerCents),
    commission: formatCents(commissionCents),
    netDue: formatCents(hammerCents - commissionCents),
  };
}

export function formatCommission(commissionPct: string | null): string {
  return commissionPct === null
    ? "No commission set"
    : `${Number(commissionPct)}% commission`;
}
