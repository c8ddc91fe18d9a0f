import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useServices} from '../../services/context';
import {messages} from './messages';
import paragraphs from './privacyPolicy.generated.json';

export function PrivacyPolicy(): ReactElement {
  const {formatMessage} = useIntl();
  const {operatorName, operatorEmail} = useServices().buildSettings;
  return (
    <Screen
      header={
        <Header variant="back" title={formatMessage(messages.privacyPolicy)} />
      }>
      {paragraphs.map(({isHeading, text}, index) =>
        isHeading ? (
          <AppText
            key={index}
            role="heading"
            aria-level={2}
            variant="title"
            style={styles.heading}>
            {text}
          </AppText>
        ) : (
          <AppText key={index} selectable>
            {formatMessage(
              {id: `privacyPolicy.${index}`, defaultMessage: text},
              {operatorName, operatorEmail},
            )}
          </AppText>
        ),
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({heading: {marginTop: 12}});
