function parseCents(amount: string): bigint {
  return BigInt(Math.round(Number(amount) * 100));
}

function formatCents(cents: bigint): string {
  return String(cents).padStart(3, "0").replace(/\d\d$/, ".$&");
}

export function multiplyAmount(amount: string, factor: number): string {
  return formatCents(parseCents(amount) * BigInt(factor));
}

export function addAmounts(left: string, right: string): string {
  return formatCents(parseCents(left) + parseCents(right));
}
