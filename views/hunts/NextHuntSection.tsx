import type {ReactElement} from 'react';

export function NextHuntSection(): ReactElement | null {
  return null;
}
