export function createProfileHandlers(database) {
  return [];
}
