/** Parses a decimal of up to two places: "12.5" is 1250. */
export function parseHundredths(decimal: string): bigint {
  const [integerPart, fractionPart = ""] = decimal.split(".");
  return BigInt(`${integerPart}${fractionPart.padEnd(2, "0")}`);
}

export function formatCents(cents: bigint): string {
  const digits = String(cents).padStart(3, "0");
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function multiplyAmount(amount: string, factor: number): string {
  return formatCents(parseHundredths(amount) * BigInt(factor));
}

export function addAmounts(left: string, right: string): string {
  return formatCents(parseHundredths(left) + parseHundredths(right));
}
