import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {LatLng} from '../../domain/geo/coordinates';

interface Props {
  title: string;
  groundId: string | null;
  initialPosition: LatLng | null;
  onPick(position: LatLng): void;
}

export function PinPicker(_props: Props): ReactElement {
  return (
    <Screen header={<Header variant="close" title="PinPicker" />}>
      {null}
    </Screen>
  );
}
