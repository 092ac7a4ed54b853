export function createStationsHandlers(database) {
  return [];
}
