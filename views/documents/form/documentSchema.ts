import {object, string} from 'yup';
import {createTextSchema} from '../../../components/forms/createTextSchema';
import {
  type DocumentFormValues,
  MAX_TEXT_LENGTHS,
} from '../../../domain/documents/formValues';
import {intl} from '../../../i18n/intl';
import {messages} from '../messages';

const requiredExpirySchema = string()
  .required(intl.formatMessage(messages.expiryRequired))
  .test(
    'isNotBeforeIssueDate',
    intl.formatMessage(messages.expiryBeforeIssue),
    (expiryDate, {parent}) => {
      const {issueDate}: DocumentFormValues = parent;
      return !expiryDate || !issueDate || issueDate <= expiryDate;
    },
  );

export const documentSchema = object({
  type: string().required(intl.formatMessage(messages.typeRequired)),
  title: createTextSchema(MAX_TEXT_LENGTHS.title),
  holderName: createTextSchema(MAX_TEXT_LENGTHS.holderName),
  number: createTextSchema(MAX_TEXT_LENGTHS.number),
  authority: createTextSchema(MAX_TEXT_LENGTHS.authority),
  notes: createTextSchema(MAX_TEXT_LENGTHS.notes),
  expiryDate: string()
    .nullable()
    .when('isPermanent', {is: false, then: () => requiredExpirySchema}),
});
