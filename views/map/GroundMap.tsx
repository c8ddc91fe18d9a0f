import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function GroundMap(): ReactElement {
  return (
    <Screen header={<Header variant="tab" title="GroundMap" />}>{null}</Screen>
  );
}
