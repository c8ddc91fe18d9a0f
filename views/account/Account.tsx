import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function Account(): ReactElement {
  return (
    <Screen header={<Header variant="back" title="Account" />}>{null}</Screen>
  );
}
