import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function DocumentList(): ReactElement {
  return (
    <Screen header={<Header variant="tab" title="DocumentList" />}>
      {null}
    </Screen>
  );
}
