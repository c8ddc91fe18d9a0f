import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import {createUseStyles} from '../../helpers/styles';
import {useIsCompact} from '../../helpers/useIsCompact';
import {selectDocumentCount} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {useOpenInspection} from '../inspection/useOpenInspection';
import {messages} from './messages';

export function InspectionButton(): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const count = useAppSelector(selectDocumentCount);
  const openInspection = useOpenInspection();
  return (
    <Touchable onPress={openInspection} style={styles.button}>
      {!hasLargeText && (
        <Icon
          name="safety-certificate-filled"
          size={isCompact ? 40 : 50}
          color="onAccent"
        />
      )}
      <View style={styles.text}>
        <AppText
          variant="display"
          color="onAccent"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}>
          {formatMessage(messages.inspection)}
        </AppText>
        <AppText
          variant="detailStrong"
          color="onAccent"
          maxFontSizeMultiplier={1.4}>
          {formatMessage(messages.inspectionDetail, {count})}
        </AppText>
      </View>
      {!isCompact && <Icon name="right" size={22} color="onAccent" />}
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  button: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: 20,
    backgroundColor: colors.accent,
  },
  text: {flex: 1},
  title: {fontSize: 28},
}));
