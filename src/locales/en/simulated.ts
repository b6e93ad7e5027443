export const simulated = {};
