// EtherNet/IP session faults and CIP statuses, for Logix and PCCC.
export const ethernetIp = {
  accessDenied: 'Access denied. Check the tag’s External Access.',
  connectionClosed: 'The controller closed the connection.',
  connectionInUse: 'Connection already in use. Wait a minute and try again.',
  connectionSizeRefused: 'Connection size refused. Check the modules along the path.',
  indexPastEnd: 'The index is past the end of the array.',
  noController: 'No controller answers there. Check the slot or path.',
  noFreeConnections: 'The controller has no free connections. Disconnect another HMI or tool.',
  replyTooLarge: 'The reply is too large.',
  sessionRefused:
    'The device refused the EtherNet/IP session (code {{code}}). It may have too many clients.',
  tagNotFound: 'Tag not found. Check spelling, program name, index and External Access.',
  textNotLatin1: 'The text has a character that the PLC cannot store.',
  textTooLong: 'The text is too long. This string holds up to {{maxLength}} characters.',
  typeMismatch: 'The value doesn’t match the tag’s data type.',
  unknownStatus: 'The controller refused the request with CIP status {{code}}.',
  unsupportedRequest: 'The device doesn’t support this request. Check the protocol and slot.',
  valueRefused: 'The controller refused a value in the request.',
  writeBlocked: 'The key switch or safety state blocks this write.',
};
