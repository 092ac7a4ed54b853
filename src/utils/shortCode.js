/** '7K4M9Q2XHT' -> '7K4M9 Q2XHT' */
export function formatShortCode(shortCode) {
  return `${shortCode.slice(0, 5)} ${shortCode.slice(5)}`;
}
