/** @type {import('./index').Route[]} */
export const profileRoutes = [];
