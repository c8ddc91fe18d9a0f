import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import {Config} from 'react-native-config';
import type {
  AppleCredential,
  AppleSignInService,
} from '../services/appleSignIn';
import {getErrorField} from './errors';

function toCredential(
  identityToken: string | null | undefined,
  authorizationCode: string | null,
): AppleCredential {
  if (!identityToken) {
    throw new Error('The Apple response has no identityToken');
  }
  return {identityToken, authorizationCode: authorizationCode ?? undefined};
}

async function signInOnIos(nonce: string): Promise<AppleCredential> {
  const response = await appleAuth.performRequest({
    nonce,
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [],
  });
  return toCredential(response.identityToken, response.authorizationCode);
}

async function signInOnAndroid(nonce: string): Promise<AppleCredential> {
  const {APPLE_SERVICES_ID, APPLE_REDIRECT_URI} = Config;
  if (!APPLE_SERVICES_ID || !APPLE_REDIRECT_URI) {
    throw new Error('APPLE_SERVICES_ID and APPLE_REDIRECT_URI must be set');
  }
  appleAuthAndroid.configure({
    clientId: APPLE_SERVICES_ID,
    redirectUri: APPLE_REDIRECT_URI,
    responseType: appleAuthAndroid.ResponseType.ALL,
    // The library has no empty scope, and its default also asks for the name.
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
  });
  const response = await appleAuthAndroid.signIn();
  return toCredential(response.id_token, response.code);
}

function isCancellation(error: unknown): boolean {
  return Platform.OS === 'ios'
    ? getErrorField(error, 'code') === appleAuth.Error.CANCELED
    : getErrorField(error, 'message') ===
        appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

/** The library sends Apple the SHA-256 of `nonce` on both platforms. */
export const appleSignIn: AppleSignInService = {
  async signIn(nonce) {
    try {
      return await (Platform.OS === 'ios'
        ? signInOnIos(nonce)
        : signInOnAndroid(nonce));
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
