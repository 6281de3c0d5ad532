import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { compact, invariant } from 'es-toolkit';
import { Platform } from 'react-native';
import type { IdentityCredential, IdentityProviders } from '../identityProviders';

interface IdentityProviderOptions {
  googleWebClientId?: string;
  googleIosClientId?: string;
}

async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  try {
    // The library hashes `nonce` before it passes it to Apple.
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      nonce,
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    invariant(identityToken, 'Apple returned no identityToken');
    return {
      identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: compact([fullName?.givenName, fullName?.familyName]).join(' ') || undefined,
    };
  } catch (error) {
    if ((error as { code?: unknown }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(): Promise<IdentityCredential | null> {
  await GoogleSignin.hasPlayServices();
  // Otherwise Android reuses the previous Google account and shows no account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  invariant(response.data.idToken, 'Google returned no idToken; check googleWebClientId');
  return { identityToken: response.data.idToken };
}

export function createIdentityProviders({
  googleWebClientId,
  googleIosClientId,
}: IdentityProviderOptions): IdentityProviders {
  const providers: IdentityProviders = {};
  if (appleAuth.isSupported) {
    providers.apple = { requestCredential: requestAppleCredential };
  }
  if (googleWebClientId && (Platform.OS === 'android' || googleIosClientId)) {
    GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
    providers.google = { requestCredential: requestGoogleCredential };
  }
  return providers;
}
