import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

interface Props {
  groundId: string;
}

export function MapDownload(_props: Props): ReactElement {
  return (
    <Screen header={<Header variant="close" title="MapDownload" />}>
      {null}
    </Screen>
  );
}
