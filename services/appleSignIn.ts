export interface AppleCredential {
  identityToken: string;
  authorizationCode?: string;
}

export interface AppleSignInService {
  /** Takes the raw nonce. Resolves null when the user cancels. */
  signIn(nonce: string): Promise<AppleCredential | null>;
}
