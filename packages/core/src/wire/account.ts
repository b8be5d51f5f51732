import * as z from 'zod';
import { text } from './fields';

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const RESET_CODE_LENGTH = 8;

/** Japanese keyboards type full-width letters and digits, and phones add a space after a suggestion. */
const typedAscii = (max: number): z.ZodString => text(max).normalize('NFKC').trim();

const anyEmailSchema = typedAscii(254).toLowerCase();
export const emailSchema = anyEmailSchema.regex(
  /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/,
  'Expected an e-mail address',
);
export const passwordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min, `A password needs at least ${PASSWORD_LENGTH.min} characters`)
  .max(PASSWORD_LENGTH.max);

export const signUpSchema = z.object({ email: emailSchema, password: passwordSchema });
/** Looser than sign-up, so that whatever is wrong gets the one answer. */
export const signInSchema = z.object({ email: anyEmailSchema, password: z.string().max(4096) });
export type Credentials = z.infer<typeof signUpSchema>;

export const roleSchema = z.enum(['user', 'editor']);
export type Role = z.infer<typeof roleSchema>;

/** A provider's account may have no address. */
export const userSchema = z.object({ id: z.string(), email: z.string().nullable(), role: roleSchema });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** After a provider's sign-in: a digest of issuer and subject, which unlike the account's id outlasts a restore. */
  identity: z.string().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

export const authOptionsSchema = z.object({
  passwordReset: z.boolean(),
  /** What expo-auth-session needs to open the provider's page. Null when there is no provider. */
  oidc: z
    .object({
      name: z.string(),
      authorizationEndpoint: z.string(),
      clientId: z.string(),
      scopes: z.array(z.string()),
    })
    .nullable(),
});
export type AuthOptions = z.infer<typeof authOptionsSchema>;

/** What the provider's page gave the app, which the server exchanges. */
export const oidcSignInSchema = z.object({
  code: text(4096).min(1),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'Expected a PKCE code verifier'),
  redirectUri: z.url().max(2000),
  /** Needed if the request to the provider had one. */
  nonce: text(256).optional(),
});
export type OidcSignIn = z.infer<typeof oidcSignInSchema>;

export const resetRequestSchema = z.object({ email: emailSchema, language: z.enum(['ja', 'en']).optional() });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const resetSchema = signUpSchema.extend({ code: typedAscii(64) });
export type PasswordReset = z.infer<typeof resetSchema>;
