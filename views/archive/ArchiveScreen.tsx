import type {ReactElement, ReactNode} from 'react';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

interface Props {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ArchiveScreen({title, footer, children}: Props): ReactElement {
  return (
    <Screen header={<Header variant="close" title={title} />} footer={footer}>
      {children}
    </Screen>
  );
}
