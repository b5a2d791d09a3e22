export function formatRate(label: string, results: boolean[]): string {
  const passCount = results.filter(Boolean).length;
  const percentage = results.length > 0 ? ` (${((100 * passCount) / results.length).toFixed(1)}%)` : '';
  return `${label}: ${passCount} of ${results.length}${percentage}`;
}
