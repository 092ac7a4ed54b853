/** @type {import('./index').Route[]} */
export const transfersRoutes = [];
