import {object, string} from 'yup';
import {MAX_NAME_LENGTH} from '../../domain/grounds/ground';
import {commonMessages} from '../../i18n/commonMessages';
import {intl} from '../../i18n/intl';
import {messages} from './messages';

/** Validates the form of a ground and of a stand. */
export const nameSchema = object({
  name: string()
    .trim()
    .required(intl.formatMessage(messages.nameRequired))
    .max(
      MAX_NAME_LENGTH,
      intl.formatMessage(commonMessages.tooLong, {max: MAX_NAME_LENGTH}),
    ),
});
