import {z} from 'zod';
import {userSchema} from '../account/account.schemas.js';

export const signInRequestSchema = z
  .object({
    identityToken: z.string().min(1),
    nonce: z
      .string()
      .min(1)
      .describe(
        "The raw nonce. The token's `nonce` claim must be its SHA-256 hex digest.",
      ),
    authorizationCode: z
      .string()
      .min(1)
      .optional()
      .describe('Lets the server revoke the Apple grant on account deletion.'),
    deviceName: z
      .string()
      .max(200)
      // PostgreSQL's text type cannot hold U+0000.
      .refine(name => !name.includes('\0'), {error: 'must not contain U+0000'})
      .describe("The phone's model."),
  })
  .meta({id: 'SignInRequest'});

export const signInResponseSchema = z
  .object({sessionToken: z.string(), user: userSchema})
  .meta({id: 'SignInResponse'});

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
