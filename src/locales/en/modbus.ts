export const modbus = {};
