import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createUseStyles} from '../../helpers/styles';
import {MIN_TOUCH_SIZE} from '../../helpers/theme';

interface Props {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  onPress(): void;
}

/** A round button with a caption, for a dark background. */
export function CameraAction({
  icon,
  label,
  isHighlighted = false,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, isHighlighted && styles.highlighted]}>
        <Icon name={icon} color={isHighlighted ? 'onAccent' : 'white'} />
      </View>
      <AppText
        variant="detailStrong"
        color="white"
        isCentered
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  button: {minWidth: 72, alignItems: 'center', gap: 4},
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.onBrandContainer,
  },
  highlighted: {backgroundColor: colors.accent},
}));
