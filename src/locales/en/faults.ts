// Faults that every protocol shares.
export const faults = {
  closed: 'The device closed the connection. It may allow only a few connections at a time.',
  hostNotFound: 'The host name was not found. Check its spelling, or use the IP address.',
  notConfirmed: 'Not confirmed. Check the machine.',
  notConnected: 'Not connected. Nothing was written.',
  protocol: 'The device sent an answer that makes no sense. Check the protocol and the port.',
  refused: 'The device refused the connection. Check the port, and that its server is turned on.',
  timeout:
    'No answer after {{seconds}} s. Check that the device is on and this phone is on the same network.',
  unreachable: 'The device cannot be reached. Check its address and the network of this phone.',
  valueDoesNotFit: 'The value does not fit the data type {{dataType}}.',
};
