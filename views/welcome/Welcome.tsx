import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandScreen} from '../../components/BrandScreen';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {useNavigation} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS} from '../../helpers/theme';
import {useIsCompact} from '../../helpers/useIsCompact';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppDispatch} from '../../store/hooks';
import {completeWelcome} from '../../store/settings';
import {accountSetupScreen} from '../account/screens';
import {SignInButton} from '../account/SignInButton';
import {messages} from './messages';

const BENEFITS = [
  {
    icon: 'safety',
    title: messages.inspectionTitle,
    detail: messages.inspectionDetail,
  },
  {
    icon: 'bell',
    title: messages.remindersTitle,
    detail: messages.remindersDetail,
  },
  {icon: 'lock', title: messages.privacyTitle, detail: messages.privacyDetail},
] as const;

export function Welcome(): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  const actions = (
    <>
      <SignInButton
        isOnBrand
        onSignedIn={() => navigation.open(accountSetupScreen)}
      />
      <Button
        variant="onBrandSecondary"
        label={formatMessage(messages.continueWithoutAccount)}
        onPress={() => dispatch(completeWelcome())}
      />
      <AppText
        variant="caption"
        color="onBrandSecondary"
        isCentered
        maxFontSizeMultiplier={1.4}>
        {formatMessage(commonMessages.originalsNotice)}
      </AppText>
    </>
  );
  return (
    <BrandScreen actions={actions}>
      <Logo size={isCompact ? 48 : 76} />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="onBrand"
        style={!isCompact && styles.title}>
        {formatMessage(messages.title)}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({icon, title, detail}) => (
          <View key={icon} style={styles.benefit}>
            <View style={!isCompact && styles.benefitIcon}>
              <Icon name={icon} color="accentSoft" />
            </View>
            <View style={styles.benefitText}>
              <AppText
                variant={isCompact ? 'detailStrong' : 'bodyStrong'}
                color="onBrand">
                {formatMessage(title)}
              </AppText>
              <AppText
                variant={isCompact ? 'caption' : 'detail'}
                color="onBrandSecondary">
                {formatMessage(detail)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </BrandScreen>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  title: {fontSize: 38, lineHeight: 45},
  benefits: {gap: 16},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 14},
  benefitIcon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FIELD_RADIUS,
    backgroundColor: colors.onBrandContainer,
  },
  benefitText: {flex: 1},
}));
