import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ArchiveImport(): ReactElement {
  return (
    <Screen header={<Header variant="close" title="ArchiveImport" />}>
      {null}
    </Screen>
  );
}
