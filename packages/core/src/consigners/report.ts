import type { Lot } from "../entities/lot";

/** Amounts are decimal strings. */
export type ConsignerReport = {
  lotCount: number;
  soldCount: number;
  hammerTotal: string;
  commission: string;
  netDue: string;
};

/** Parses a decimal of up to two places: "12.5" is 1250. */
function parseHundredths(decimal: string): bigint {
  const [integerPart, fractionPart = ""] = decimal.split(".");
  return BigInt(`${integerPart}${fractionPart.padEnd(2, "0")}`);
}

function formatCents(cents: bigint): string {
  const digits = String(cents).padStart(3, "0");
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Returns what a sold lot brought, for all of its items; null if unsold or unpriced. */
export function getHammerAmount(lot: Lot): string | null {
  if (lot.saleResult !== "sold" || lot.hammerPrice === null) return null;
  const multiplier = BigInt(lot.isPricedPerItem ? lot.quantity : 1);
  return formatCents(parseHundredths(lot.hammerPrice) * multiplier);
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
