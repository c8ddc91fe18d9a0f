import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {Season} from '../../../domain/hunts/seasons';
import {getSpeciesNoun} from '../../../i18n/species';
import {messages} from '../messages';

/** Fits "codornices" at the default text size. */
const MIN_COLUMN_WIDTH = 84;
const HORIZONTAL_INSET = 42;

export function SeasonTotals({season}: {season: Season}): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  const {width, fontScale} = useWindowDimensions();
  const figures = [
    {
      count: season.dayCount,
      noun: formatMessage(messages.dayNoun, {count: season.dayCount}),
    },
    ...season.totals.map(({species, count}) => ({
      count,
      noun: getSpeciesNoun(species, count),
    })),
  ];
  const maxColumnCount = Math.floor(
    (width - HORIZONTAL_INSET) / (MIN_COLUMN_WIDTH * fontScale),
  );
  // Rows are filled evenly, so that no figure is left alone on the last one.
  const rowCount = Math.ceil(figures.length / Math.max(maxColumnCount, 1));
  const columnStyle = {
    width: `${Math.floor(100 / Math.ceil(figures.length / rowCount))}%`,
  } as const;

  return (
    <Card>
      <View style={styles.grid}>
        {figures.map(({count, noun}, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${count} ${noun}`}
            style={columnStyle}>
            <AppText variant="title" isCentered style={styles.count}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="detail" color="textSecondary" isCentered>
              {noun}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
  count: {fontSize: 26, lineHeight: 32},
});
