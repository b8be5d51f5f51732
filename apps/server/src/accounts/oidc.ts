import { type AuthOptions, emailSchema, type OidcSignIn } from '@city-guide/core/wire';
import * as oidc from 'openid-client';
import * as z from 'zod';
import { ApiError, CommandError } from '../errors';
import type { Services } from '../services';
import { readSettings } from '../settings';
import type { ProviderIdentity } from './users';

const TIMEOUT_SECONDS = 5;
const SCOPES = ['openid', 'email'];
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export interface Provider {
  /** Null while the provider cannot be reached. */
  options: () => Promise<AuthOptions['oidc']>;
  /** Exchanges the code that the provider's page gave the app, and checks the ID token. */
  identify: (signIn: OidcSignIn) => Promise<ProviderIdentity>;
}

const refused = (): ApiError =>
  new ApiError(401, 'provider_refused', 'The provider did not confirm the sign-in. Try again.');
const away = (): ApiError =>
  new ApiError(503, 'provider_away', 'The sign-in provider cannot be reached. Try again later.');

/** fetch fails with a TypeError. */
const isUnreachable = (error: unknown): boolean =>
  error instanceof TypeError ||
  (error instanceof oidc.ClientError &&
    ['OAUTH_TIMEOUT', 'OAUTH_RESPONSE_IS_NOT_CONFORM'].includes(error.code ?? ''));

const settingsSchema = z.object({
  OIDC_ISSUER: z
    .url('Expected an https address')
    .transform((address) => new URL(address))
    .refine(
      ({ protocol, hostname }) =>
        protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname)),
      'Expected an https address, or http on this machine',
    )
    .optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_NAME: z.string().optional(),
});

/** Undefined unless `OIDC_ISSUER` is set. The provider is first asked when needed, so that it cannot stop a start. */
export function createProvider({ env, say }: Pick<Services, 'env' | 'say'>): Provider | undefined {
  const settings = readSettings(settingsSchema, env);
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = settings;
  if (!issuer) return undefined;
  if (!clientId) throw new CommandError('OIDC_ISSUER is set without OIDC_CLIENT_ID. Set both, or neither.');

  let discovered: Promise<oidc.Configuration | undefined> | undefined;
  const discover = (): Promise<oidc.Configuration | undefined> =>
    (discovered ??= oidc
      .discovery(issuer, clientId, settings.OIDC_CLIENT_SECRET, undefined, {
        timeout: TIMEOUT_SECONDS,
        execute: [
          oidc.enableNonRepudiationChecks,
          ...(issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : []),
        ],
      })
      .catch((error: Error) => {
        discovered = undefined;
        say(`The sign-in provider cannot be used (${error.message}). Check OIDC_ISSUER.`);
        return undefined;
      }));

  return {
    async options() {
      const authorizationEndpoint = (await discover())?.serverMetadata().authorization_endpoint;
      if (!authorizationEndpoint) return null;
      return { name: settings.OIDC_NAME ?? issuer.hostname, authorizationEndpoint, clientId, scopes: SCOPES };
    },

    async identify({ code, codeVerifier, redirectUri, nonce }) {
      const configuration = await discover();
      if (!configuration) throw away();
      // authorizationCodeGrant would rewrite the redirect address, which has to match the app's to the letter.
      const tokens = await oidc
        .genericGrantRequest(configuration, 'authorization_code', {
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        })
        .catch((error: unknown) => {
          throw isUnreachable(error) ? away() : refused();
        });
      const claims = tokens.claims();
      if (!claims || claims.nonce !== nonce) throw refused();
      return {
        issuer: claims.iss,
        subject: claims.sub,
        provider_email: emailSchema.safeParse(claims.email).data ?? null,
      };
    },
  };
}
