export function createPurchasesHandlers(database) {
  return [];
}
