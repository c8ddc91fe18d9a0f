import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {StatusGroup} from '../../domain/documents/summary';

interface Props {
  status: StatusGroup;
}

export function DocumentsByStatus(_props: Props): ReactElement {
  return (
    <Screen header={<Header variant="back" title="DocumentsByStatus" />}>
      {null}
    </Screen>
  );
}
