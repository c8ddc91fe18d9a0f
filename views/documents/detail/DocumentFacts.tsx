import type {ReactElement} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {Document} from '../../../domain/documents/document';
import {useIsCompact} from '../../../helpers/useIsCompact';
import {formatNumericDate} from '../../../i18n/dates';
import {getRegionName} from '../../../i18n/regions';
import {messages} from '../messages';

type Fact = [label: MessageDescriptor, value: string | null];

/** The document's filled-in fields. The two dates share a row. */
export function DocumentFacts({document}: {document: Document}): ReactElement {
  const {formatMessage} = useIntl();
  const isCompact = useIsCompact();
  const {issueDate, expiryDate, region} = document;
  const rows: Fact[][] = [
    [[messages.number, document.number]],
    [[messages.holderName, document.holderName]],
    [
      [messages.issueDate, issueDate && formatNumericDate(issueDate)],
      [messages.expiryDate, expiryDate && formatNumericDate(expiryDate)],
    ],
    [[messages.authority, document.authority]],
    [[messages.region, region && getRegionName(region)]],
    [[messages.notes, document.notes]],
  ];
  const filledRows = rows
    .map(facts => facts.filter(([, value]) => value))
    .filter(facts => facts.length > 0);
  return (
    <Card>
      {filledRows.map((facts, rowIndex) => (
        <View key={rowIndex} style={[styles.row, !isCompact && styles.columns]}>
          {facts.map(([label, value]) => (
            <View key={label.id} style={!isCompact && styles.column}>
              <AppText variant="detail" color="textSecondary">
                {formatMessage(label)}
              </AppText>
              <AppText
                selectable
                variant={label === messages.notes ? 'body' : 'bodyStrong'}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {gap: 12, paddingHorizontal: 14, paddingVertical: 10},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
});
