import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {BrandHeader} from '../../components/BrandHeader';
import {HeaderAction} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {useNavigation} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

const BENEFITS = [
  messages.unlimited,
  messages.allDocuments,
  messages.keepsDocuments,
];
const MIN_HEIGHT_FOR_LOGO = 700;

interface Props {
  title: string;
  subtitle: string;
  onRestore?(): void;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  title,
  subtitle,
  onRestore,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_LOGO;
  return (
    <View style={styles.screen}>
      <BrandHeader>
        <View style={styles.actions}>
          <HeaderAction
            label={formatMessage(commonMessages.close)}
            color="onBrand"
            onPress={navigation.close}
          />
          {onRestore && (
            <HeaderAction
              label={formatMessage(messages.restore)}
              color="onBrand"
              onPress={onRestore}
            />
          )}
        </View>
        <View style={isTall && styles.tallTitles}>
          {isTall && <Logo size={60} />}
          <AppText
            role="heading"
            variant={isTall ? 'display' : 'title'}
            color="onBrand"
            maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          <AppText
            variant={isTall ? 'body' : 'detail'}
            color="onBrandSecondary"
            maxFontSizeMultiplier={1.2}>
            {subtitle}
          </AppText>
        </View>
      </BrandHeader>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          !isTall && styles.optionsFirst,
        ]}>
        <View style={styles.benefits}>
          {BENEFITS.map(benefit => (
            <View key={benefit.id} style={styles.benefit}>
              <Icon name="check" size={20} color="success" />
              <AppText style={styles.benefitText}>
                {formatMessage(benefit)}
              </AppText>
            </View>
          ))}
        </View>
        {children}
      </ScrollView>
      <View
        style={[styles.footer, {paddingBottom: Math.max(insets.bottom, 12)}]}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -12,
    marginVertical: -8,
  },
  tallTitles: {gap: 10, padding: 8},
  content: {gap: 20, padding: SCREEN_MARGIN},
  optionsFirst: {flexDirection: 'column-reverse'},
  benefits: {gap: 12},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 10},
  benefitText: {flex: 1},
  footer: {gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
}));
