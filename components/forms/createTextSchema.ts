import {string, type StringSchema} from 'yup';
import {commonMessages} from '../../i18n/commonMessages';
import {intl} from '../../i18n/intl';

export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .trim()
    .max(
      maxLength,
      intl.formatMessage(commonMessages.tooLong, {max: maxLength}),
    );
}
