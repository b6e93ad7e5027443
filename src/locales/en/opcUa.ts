// OPC UA: addresses, faults, server status codes and the connection form.
export const opcUa = {
  address: {
    invalid: 'Enter a NodeId, such as ns=2;s=Line1.Speed or ns=3;i=1001',
    meaning: 'Node {{identifier}} in namespace {{namespace}}',
  },
  browse: {
    canceled: 'Browsing was canceled.',
    tooManyChildren: 'This folder has more than {{limit}} nodes. Add its tags by their NodeId.',
  },
  fault: {
    certificateRejected: 'Certificate rejected',
    channelClosed:
      'The server closed the connection at the certificate check. Check that it trusts this app’s certificate, shown in Settings under Certificates.',
    integrity: 'An answer failed its security check, so the connection was closed.',
    loginNotOffered: 'The server does not offer this kind of login. Tap Find endpoints.',
    loginPolicy:
      'The server protects this login with an outdated policy. Turn on Basic256Sha256 or newer there.',
    noPassword: 'Enter the password for this server in the connection’s settings.',
    noUserKey: 'Import a login certificate and its key in the connection’s settings.',
    plaintextPassword:
      'The password was not sent, because it would travel unencrypted. Choose Sign and encrypt.',
    securityNotOffered:
      'The server does not offer this security mode and policy. Tap Find endpoints.',
    serverCertificateUnusable:
      'The server’s certificate cannot be used. It needs an RSA key of 2048 to 4096 bits.',
    storeUnavailable: 'The stored certificates and passwords could not be read. Unlock the phone.',
  },
  status: {
    accessDenied:
      'Login or access refused. Check the user name, the password and the user’s rights.',
    appNotTrusted:
      'The server refused this app’s certificate. Trust it on the server; it is shown in Settings under Certificates.',
    certificateDate:
      'The server refused this app’s certificate for its date. Check the clocks of the server and this phone.',
    certificateInvalid:
      'The server refused this app’s certificate as invalid ({{code}}). Check the server’s log.',
    certificateUri:
      'The server refused this app’s certificate for its application URI. Check the server’s log.',
    endpointUrl: 'The server does not know this endpoint URL. Check its path.',
    loginRefused: 'Login refused. Check the user name and password, or the login certificate.',
    noFreeSession: 'The server has no free sessions. Close another client.',
    noSourceData: 'The server has no value from its own source ({{code}}).',
    notReadable: 'The server does not allow this node to be read.',
    notVariable: 'This node is not a variable.',
    other: 'The server refused the request ({{code}}).',
    outOfRange: 'The server refused the value as out of range.',
    readOnly: 'This node is read-only on the server.',
    securityRefused: 'The server refused this security mode or policy. Tap Find endpoints.',
    serverStopped: 'The server is shutting down.',
    sessionExpired: 'The session expired. Reconnecting.',
    tooLarge: 'The value is larger than the server can transfer ({{code}}).',
    typeMismatch: 'The server refused the data type of the value.',
    uncertain: 'The server marks this value as uncertain ({{code}}).',
    unknownNode: 'This node doesn’t exist.',
  },
  value: {
    empty: 'The node has no value yet.',
    namespaceMissing: 'The server no longer has the namespace {{uri}}. Browse for the node again.',
    notFinite: 'The node’s value is not a number.',
    wrongType: 'The node’s {{serverType}} value does not fit the tag’s type {{dataType}}.',
  },
  modes: { None: 'None', Sign: 'Sign', SignAndEncrypt: 'Sign and encrypt' },
  authTypes: { Anonymous: 'Anonymous', UserName: 'Password', Certificate: 'Certificate' },
  endpoints: {
    find: 'Find endpoints',
    title: 'Endpoints',
    logins: 'Login: {{logins}}',
    noLogin: 'No login that this app supports',
    noneFound: 'The server offers no endpoint that this app supports. Check its security settings.',
    strongest: 'Strongest',
    unsecured: 'No security',
    unsupported: 'This policy is not supported',
    use: 'Use this endpoint',
  },
  form: {
    allowPlaintext: 'Allow an unencrypted password',
    allowPlaintextHelp:
      'Only for a server that cannot encrypt it. Others on the network can read it.',
    certificateFile: 'Login certificate',
    chooseFile: 'Choose a file',
    endpointUrl: 'Endpoint URL',
    endpointUrlRule: 'Enter the server’s address, such as opc.tcp://192.168.1.10:4840',
    fileHelp: 'DER or PEM',
    keyFile: 'Private key',
    keyHelp: 'DER or PEM, without a passphrase. It stays in this phone’s secure storage.',
    keyImported: 'Imported',
    keyRequired: 'Choose the certificate, then its private key',
    login: 'Login',
    modeHelp: {
      None: 'Others on the network can read and change the values.',
      Sign: 'Values cannot be changed on the way, but can be read.',
      SignAndEncrypt: 'Values can be neither read nor changed on the way.',
    },
    password: 'Password',
    passwordAgain: 'The server’s address changed. Enter the password again.',
    passwordHelp: 'It stays in this phone’s secure storage, and is never exported.',
    passwordSaved: 'Saved. Type to replace it.',
    securityMode: 'Security mode',
    securityPolicy: 'Security policy',
    username: 'User name',
    usernameRule: 'User name up to 200 characters',
  },
};
