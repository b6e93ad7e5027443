export const s7 = {};
