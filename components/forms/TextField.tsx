import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../../helpers/styles';
import {messages} from '../messages';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {useFieldStyles} from './styles';
import {useFormField} from './useFormField';

type InputProps = FieldFrameProps & Omit<TextInputProps, 'style' | 'onFocus'>;

/** A labelled text input, for state that is not in a Formik form. */
export function LabeledInput({
  label,
  needsReview,
  hint,
  warning,
  error,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useFieldStyles();
  const {formatMessage} = useIntl();
  const {colors, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      needsReview={needsReview}
      hint={hint}
      warning={warning}
      error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={
          needsReview ? formatMessage(messages.review) : undefined
        }
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          styles.input,
          inputProps.multiline && styles.multiline,
          needsReview && styles.needsReview,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

type Props = {name: string} & Omit<
  InputProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
>;

export function TextField({name, ...inputProps}: Props): ReactElement {
  const {value, error, setValue, markTouched} = useFormField<string>(name);
  return (
    <LabeledInput
      value={value}
      error={error}
      onChangeText={setValue}
      onBlur={markTouched}
      {...inputProps}
    />
  );
}
