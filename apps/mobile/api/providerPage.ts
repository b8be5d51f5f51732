import type { AuthOptions, OidcSignIn } from '@city-guide/core/wire';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { APP_SCHEME } from '@/constants/config';
import { newId } from '@/utils/newId';
import { RequestError } from './client';

export type Provider = NonNullable<AuthOptions['oidc']>;

// In the preview the provider's window returns to a second copy of the app, which hands the code to the first.
maybeCompleteAuthSession();

/** Opens the provider's page, and returns what the server exchanges, or null if the user backed out. */
export async function openProviderPage(provider: Provider): Promise<OidcSignIn | null> {
  const { clientId, scopes, authorizationEndpoint } = provider;
  const redirectUri = makeRedirectUri({ scheme: APP_SCHEME, path: 'sign-in' });
  const nonce = newId();
  const request = new AuthRequest({ clientId, scopes, redirectUri, usePKCE: true, extraParams: { nonce } });
  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type !== 'success' && result.type !== 'error') return null;
  const { code } = result.params;
  const { codeVerifier } = request;
  if (result.type === 'error' || !code || !codeVerifier) throw new RequestError('provider_refused', 401);
  return { code, codeVerifier, redirectUri, nonce };
}
