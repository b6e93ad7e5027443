export const logix = {};
