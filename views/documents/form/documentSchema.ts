import {object, string} from 'yup';
import {createTextSchema} from '../../../components/forms/createTextSchema';
import {
  type DocumentFormValues,
  isPermanent,
  MAX_TEXT_LENGTHS,
} from '../../../domain/documents/formValues';
import {intl} from '../../../i18n/intl';
import {messages} from '../messages';

const expiryDateSchema = string()
  .nullable()
  .test(
    'isRequiredUnlessPermanent',
    intl.formatMessage(messages.expiryRequired),
    (expiryDate, {parent}) => Boolean(expiryDate) || isPermanent(parent),
  )
  .test(
    'isNotBeforeIssueDate',
    intl.formatMessage(messages.expiryBeforeIssue),
    (expiryDate, {parent}) => {
      const {issueDate}: DocumentFormValues = parent;
      return (
        !expiryDate ||
        !issueDate ||
        issueDate <= expiryDate ||
        isPermanent(parent)
      );
    },
  );

export const documentSchema = object({
  type: string().required(intl.formatMessage(messages.typeRequired)),
  title: createTextSchema(MAX_TEXT_LENGTHS.title),
  holderName: createTextSchema(MAX_TEXT_LENGTHS.holderName),
  number: createTextSchema(MAX_TEXT_LENGTHS.number),
  authority: createTextSchema(MAX_TEXT_LENGTHS.authority),
  notes: createTextSchema(MAX_TEXT_LENGTHS.notes),
  expiryDate: expiryDateSchema,
});

/** Without its start, a renewal could replace the only document that is valid today. */
export const earlyRenewalSchema = documentSchema.shape({
  issueDate: string().required(intl.formatMessage(messages.startRequired)),
});
