/** @type {import('./index').Route[]} */
export const purchasesRoutes = [];
