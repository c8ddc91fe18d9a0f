import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  useBackHandler,
  useNavigation,
  useStatusBarStyle,
} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {KeyboardAvoidingArea} from '../KeyboardAvoidingArea';

interface Props {
  title: string;
  /** Content that can overflow brings its own ScrollView or FlatList. */
  children: ReactNode;
}

/** The frame of a screen with the `sheet` presentation. */
export function Sheet({title, children}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The screen underneath stays visible, and would otherwise receive Back.
  useBackHandler(navigation.close);
  useStatusBarStyle('light');
  return (
    <KeyboardAvoidingArea style={styles.scrim}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={navigation.close}
        style={[styles.backdrop, {minHeight: insets.top + 48}]}
      />
      <View
        style={[styles.sheet, {paddingBottom: Math.max(insets.bottom, 12)}]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.4}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={formatMessage(commonMessages.close)}
            color="text"
            onPress={navigation.close}
          />
        </View>
        {children}
      </View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  backdrop: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingTop: 8,
  },
  title: {flex: 1},
}));
