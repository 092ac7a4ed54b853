/** @type {import('./index').Route[]} */
export const activityRoutes = [];
