import type {ReactElement} from 'react';

export function WelcomeSignInButton(): ReactElement | null {
  return null;
}
