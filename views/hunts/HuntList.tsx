import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function HuntList(): ReactElement {
  return (
    <Screen header={<Header variant="tab" title="HuntList" />}>{null}</Screen>
  );
}
