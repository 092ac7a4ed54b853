export function createTransfersHandlers(database) {
  return [];
}
