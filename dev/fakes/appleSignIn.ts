import type {AxiosInstance} from 'axios';
import type {AppleSignInService} from '../../services/appleSignIn';

export interface FakeAppleSignInService extends AppleSignInService {
  /** The Apple account. Phones with the same `subject` share one user. */
  subject: string;
  outcome: 'success' | 'cancel' | 'failure';
}

/** A test login, whose identity token the development server signs. */
export function createFakeAppleSignInService(
  httpClient: AxiosInstance,
  apiBaseUrl: string,
): FakeAppleSignInService {
  const service: FakeAppleSignInService = {
    subject: 'test-hunter',
    outcome: 'success',
    async signIn(nonce) {
      if (service.outcome === 'cancel') {
        return null;
      }
      if (service.outcome === 'failure') {
        throw new Error('Injected Sign in with Apple failure');
      }
      const {data} = await httpClient.post<{identityToken: string}>(
        '/dev/apple-identity-token',
        {subject: service.subject, nonce},
        {baseURL: apiBaseUrl},
      );
      return {identityToken: data.identityToken};
    },
  };
  return service;
}
