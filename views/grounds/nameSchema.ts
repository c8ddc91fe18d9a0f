import {object} from 'yup';
import {createTextSchema} from '../../components/forms/createTextSchema';
import {MAX_NAME_LENGTH} from '../../domain/grounds/ground';
import {intl} from '../../i18n/intl';
import {messages} from './messages';

/** Validates the form of a ground and of a stand. */
export const nameSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).required(
    intl.formatMessage(messages.nameRequired),
  ),
});
