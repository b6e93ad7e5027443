import { opcUaParamsSchema } from '../../../domain/params/opcUaParams';
import { UaWriter } from '../encoding/UaWriter';
import { chooseToken, writeUserToken } from './userToken';

function chooseOfferedToken(securityMode, tokenPolicyNames, params = {}) {
  const endpoint = {
    mode: securityMode,
    policyName: securityMode === 'None' ? 'None' : 'Basic256Sha256',
    tokenPolicies: tokenPolicyNames.map((policyName) => ({
      policyId: `id-${policyName}`,
      authType: 'UserName',
      policyName,
    })),
  };
  return chooseToken(
    [endpoint],
    opcUaParamsSchema.parse({ securityMode, authType: 'UserName', ...params }),
  );
}

test.each(['None', 'Sign'])('mode %s sends no unencrypted password by default', (mode) => {
  expect(() => chooseOfferedToken(mode, ['None'])).toThrow('would expose the password');
});

test('an unencrypted password can be allowed', () => {
  expect(
    chooseOfferedToken('None', ['None'], { isPlaintextPasswordAllowed: true }).policy,
  ).toBeNull();
});

test('an encrypted channel needs no token policy', () => {
  expect(chooseOfferedToken('SignAndEncrypt', ['None']).policyId).toBe('id-None');
});

test('an encrypting token policy is preferred, even if plaintext is allowed', () => {
  const choice = chooseOfferedToken('None', ['None', 'Basic128Rsa15', 'Basic256Sha256'], {
    isPlaintextPasswordAllowed: true,
  });
  expect(choice.policyId).toBe('id-Basic256Sha256');
});

test('a login that the server lacks is refused', () => {
  expect(() => chooseOfferedToken('Sign', ['Basic256Sha256'], { authType: 'Anonymous' })).toThrow(
    'no supported token',
  );
});

test('a password is not encrypted for a server that is not trusted', () => {
  const login = { authType: 'UserName', username: 'a', password: 'b' };
  expect(() =>
    writeUserToken(new UaWriter(), login, chooseOfferedToken('None', ['Basic256Sha256']), null),
  ).toThrow('needs a trusted server certificate');
});
