import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function Paywall(): ReactElement {
  return (
    <Screen header={<Header variant="close" title="Paywall" />}>{null}</Screen>
  );
}
