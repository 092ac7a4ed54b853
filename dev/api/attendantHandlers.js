export function createAttendantHandlers(database) {
  return [];
}
