const sessions = new WeakMap();

/** Returns the one DevTools session of `page`: an override belongs to the session that set it. */
export function getDevToolsSession(page) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page);
}
