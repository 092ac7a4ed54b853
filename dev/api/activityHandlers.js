export function createActivityHandlers(database) {
  return [];
}
