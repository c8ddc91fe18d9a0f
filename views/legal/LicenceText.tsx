import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

interface Props {
  name: string;
  text: string;
}

export function LicenceText({name, text}: Props): ReactElement {
  return (
    <Screen header={<Header variant="back" title={name} />}>
      <AppText variant="detail" selectable>
        {text}
      </AppText>
    </Screen>
  );
}
