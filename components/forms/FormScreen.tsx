import {type FormikContextType, FormikProvider} from 'formik';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useIntl} from 'react-intl';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/errors';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Header} from '../Header';
import {messages} from '../messages';
import {Screen} from '../Screen';
import {useLeaveGuard} from './useLeaveGuard';

/** As a fraction of the window. Large text would otherwise cover the form. */
const MAX_FAILURE_HEIGHT = 0.3;

interface Props<Values> {
  title: string;
  /** Its `onSubmit` is async, closes the screen, and rejects if saving fails. */
  form: FormikContextType<Values>;
  /** Defaults to whether the values differ from the initial ones. */
  hasUnsavedChanges?: boolean;
  submitLabel?: string;
  /** For a failure that `onSubmit` reports without rejecting. */
  submitError?: string;
  children: ReactNode;
}

/** A modal form. It saves once, keeps its values on failure, and asks before discarding. */
export function FormScreen<Values>({
  title,
  form,
  hasUnsavedChanges = form.dirty,
  submitLabel,
  submitError,
  children,
}: Props<Values>): ReactElement {
  const {formatMessage} = useIntl();
  const {height} = useWindowDimensions();
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);
  const [saveError, setSaveError] = useState<string | null>(null);
  // `form.isSubmitting` would be stale for a second tap before the next render.
  const isSubmittingRef = useRef(false);

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSaveError(null);
    Keyboard.dismiss();
    try {
      await form.submitForm();
    } catch (error) {
      setSaveError(describeError(error));
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const invalidMessage =
    form.submitCount > 0 && !form.isValid
      ? formatMessage(messages.invalidForm)
      : null;
  const failure = saveError ?? submitError ?? invalidMessage;
  // Live regions exist only on Android.
  useEffect(() => {
    if (failure) {
      AccessibilityInfo.announceForAccessibility(failure);
    }
  }, [failure]);

  const footer = (
    <>
      {failure && (
        <ScrollView
          style={{maxHeight: height * MAX_FAILURE_HEIGHT}}
          contentContainerStyle={styles.failures}>
          {saveError && (
            <Banner
              tone="error"
              title={formatMessage(messages.saveFailed)}
              message={saveError}
            />
          )}
          {submitError && <Banner tone="error" message={submitError} />}
          {invalidMessage && (
            <AppText
              role="alert"
              variant="detailStrong"
              color="error"
              isCentered>
              {invalidMessage}
            </AppText>
          )}
        </ScrollView>
      )}
      <Button
        label={submitLabel ?? formatMessage(commonMessages.save)}
        isLoading={form.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen
        header={<Header variant="close" title={title} onLeave={leaveScreen} />}
        footer={footer}>
        {children}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({failures: {gap: 8}});
