export const pccc = {};
