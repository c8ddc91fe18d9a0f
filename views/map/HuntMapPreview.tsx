import type {ReactElement} from 'react';
import type {Hunt} from '../../domain/hunts/hunt';

interface Props {
  hunt: Hunt;
}

export function HuntMapPreview(_props: Props): ReactElement | null {
  return null;
}
