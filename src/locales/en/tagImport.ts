export const tagImport = {};
