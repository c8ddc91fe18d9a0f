import {useIntl} from 'react-intl';
import {mergeFormValues} from '../../../components/forms/mergeFormValues';
import type {Document} from '../../../domain/documents/document';
import {mustKeepBoth} from '../../../domain/documents/renewal';
import {isValidOn} from '../../../domain/documents/status';
import {hasErrorCode} from '../../../domain/errors';
import type {Draft} from '../../../domain/records';
import {useNavigation} from '../../../helpers/navigation';
import {useDialogs} from '../../../helpers/useDialogs';
import {formatLongDate} from '../../../i18n/dates';
import {getDocumentName} from '../../../i18n/documents';
import {
  saveDocument,
  selectCanAddDocument,
  selectDocument,
} from '../../../store/documents';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectToday} from '../../../store/time';
import {paywallScreen} from '../../paywall/screens';
import {messages} from '../messages';
import {renewalLimitSheet} from '../screens';

/** Merged together, so that an expiry date never precedes its issue date. */
const DATE_FIELDS: (keyof Draft<Document>)[] = ['issueDate', 'expiryDate'];

/** The document that the form opened with. At most one is set. */
export interface FormSource {
  edited?: Document;
  renewed?: Document;
}

/**
 * Returns the function that saves the form's draft and closes the form. A
 * renewal asks first, and may be saved under the id of `renewed`.
 */
export function useSubmitDocument({
  edited,
  renewed,
}: FormSource): (draft: Draft<Document>) => Promise<void> {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const today = useAppSelector(selectToday);
  const canAddDocument = useAppSelector(selectCanAddDocument);
  const source = edited ?? renewed;
  // Read live, because sync may change or delete it while the form is open.
  const current = useAppSelector(
    state => source && selectDocument(state, source.id),
  );

  async function saveAndClose(draft: Draft<Document>): Promise<void> {
    try {
      await dispatch(saveDocument(draft));
    } catch (error) {
      if (hasErrorCode(error, 'documentLimitReached')) {
        await navigation.open(paywallScreen);
      }
      throw error;
    }
    await navigation.close();
  }

  async function addBesideCurrent(draft: Draft<Document>): Promise<void> {
    const date = formatLongDate(draft.issueDate ?? today, today);
    if (!canAddDocument) {
      await navigation.open(renewalLimitSheet, {
        startDateText: date,
        onShowPlans: () => navigation.open(paywallScreen),
        onRenewLater: navigation.close,
      });
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(messages.notStartedTitle),
      message: formatMessage(messages.keepBothMessage, {date}),
      confirmLabel: formatMessage(messages.keepBoth),
    });
    if (isConfirmed) {
      await saveAndClose(draft);
    }
  }

  async function replaceDocument(
    replaced: Document,
    draft: Draft<Document>,
  ): Promise<void> {
    // Recognition may have missed a future start, so the user is asked about it.
    const isStillValid = isValidOn(replaced, today);
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(messages.replaceTitle),
      message: formatMessage(
        isStillValid ? messages.replaceValidMessage : messages.replaceMessage,
        {name: getDocumentName(replaced)},
      ),
      confirmLabel: formatMessage(messages.replace),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndClose({...draft, id: replaced.id});
    }
  }

  return draft => {
    if (!current) {
      return saveAndClose(draft);
    }
    if (edited) {
      return saveAndClose(
        mergeFormValues<Draft<Document>>(
          {initial: edited, edited: draft, current},
          [DATE_FIELDS],
        ),
      );
    }
    return mustKeepBoth(current, draft, today)
      ? addBesideCurrent(draft)
      : replaceDocument(current, draft);
  };
}
