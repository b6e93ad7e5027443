// OPC UA connection settings. Passwords and keys are never among them.
import { z } from 'zod';

export const opcUaParamsSchema = z.object({
  /** Empty: opc.tcp://host:port. */
  endpointUrl: z.string().trim().max(4096).default(''),
  securityMode: z.enum(['None', 'Sign', 'SignAndEncrypt']).default('None'),
  securityPolicy: z
    .enum(['None', 'Basic256Sha256', 'Aes128_Sha256_RsaOaep', 'Aes256_Sha256_RsaPss'])
    .default('None'),
  authType: z.enum(['Anonymous', 'UserName', 'Certificate']).default('Anonymous'),
  username: z.string().max(200).default(''),
});
