import {intl} from '../../i18n/intl';

export function formatPrice(price: number, currency: string): string {
  return intl.formatNumber(price, {style: 'currency', currency});
}
