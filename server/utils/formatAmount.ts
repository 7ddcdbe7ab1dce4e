/** An amount as a file or a terminal gets it: -4250 becomes `-42.50`. */
export function formatAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}
