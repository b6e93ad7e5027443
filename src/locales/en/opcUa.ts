export const opcUa = {};
