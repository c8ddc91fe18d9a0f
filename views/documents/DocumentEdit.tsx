import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

interface Props {
  documentId?: string;
}

export function DocumentEdit(_props: Props): ReactElement {
  return (
    <Screen header={<Header variant="close" title="DocumentEdit" />}>
      {null}
    </Screen>
  );
}
