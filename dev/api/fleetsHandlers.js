export function createFleetsHandlers(database) {
  return [];
}
