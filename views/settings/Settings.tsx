import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function Settings(): ReactElement {
  return (
    <Screen header={<Header variant="tab" title="Settings" />}>{null}</Screen>
  );
}
