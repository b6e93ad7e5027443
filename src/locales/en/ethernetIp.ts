export const ethernetIp = {};
