import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function GroundEdit(_props: {groundId?: string}): ReactElement {
  return <Screen header={<Header variant="close" title="GroundEdit" />}>{null}</Screen>;
}
