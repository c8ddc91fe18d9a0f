import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SelectionMark} from '../../components/SelectionMark';
import {Touchable} from '../../components/Touchable';
import {createUseStyles} from '../../helpers/styles';
import {CARD_RADIUS} from '../../helpers/theme';
import type {Product} from '../../services/billing';
import {formatPrice} from './formatPrice';
import {messages} from './messages';

const MONTHS_PER_YEAR = 12;

interface Props {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function ProductOption({
  product,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {period, price, currency} = product;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}>
      <SelectionMark isSelected={isSelected} />
      <View style={styles.text}>
        <View style={styles.name}>
          <AppText variant="bodyStrong">
            {formatMessage(messages.productName, {period})}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {period === 'year'
              ? formatMessage(messages.pricePerMonth, {
                  price: formatPrice(price / MONTHS_PER_YEAR, currency),
                })
              : formatMessage(messages.cancelAnyTime)}
          </AppText>
        </View>
        <AppText variant="bodyStrong">
          {formatMessage(messages.productPrice, {
            period,
            price: formatPrice(price, currency),
          })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 15,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {padding: 14, borderWidth: 2, borderColor: colors.primary},
  name: {flexGrow: 1, flexBasis: 90},
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
