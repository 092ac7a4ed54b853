/** @type {import('./index').Route[]} */
export const stationsRoutes = [];
