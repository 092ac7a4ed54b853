/** @type {import('./index').Route[]} */
export const fleetsRoutes = [];
