export const stackRoutes = [];
