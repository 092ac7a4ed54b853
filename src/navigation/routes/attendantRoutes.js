/** @type {import('./index').Route[]} */
export const attendantRoutes = [];
