import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {messages} from '../messages';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {useFieldStyles} from './styles';

interface Props extends FieldFrameProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress(): void;
}

/** A field that shows its value and opens another screen to change it. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...frameProps
}: Props): ReactElement {
  const styles = useFieldStyles();
  const {formatMessage} = useIntl();
  const {label, needsReview, error} = frameProps;
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        accessibilityHint={
          needsReview ? formatMessage(messages.review) : undefined
        }
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.box,
          styles.picker,
          needsReview && styles.needsReview,
          error !== undefined && styles.invalid,
        ]}>
        <AppText
          color={valueText === null ? 'textSecondary' : 'text'}
          style={styles.pickerValue}>
          {text}
        </AppText>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}
