import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createUseStyles} from '../helpers/styles';
import {AppText} from './AppText';
import {ContourPattern} from './ContourPattern';
import {Icon, type IconName} from './Icon';

const SHORT_WINDOW_HEIGHT = 700;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

function Illustration({icon}: Pick<Props, 'icon'>): ReactElement {
  const styles = useStyles();
  const size = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 120 : 200;
  const cardSize = {
    width: size * 0.58,
    height: size * 0.39,
    borderRadius: size * 0.06,
  };
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <ContourPattern color="primary" opacity={0.28} />
      <View style={[styles.backCard, cardSize]} />
      <View style={[styles.frontCard, cardSize]}>
        <Icon name={icon} size={size * 0.25} color="primary" />
      </View>
    </View>
  );
}

/** An empty, failed or permission-denied state. Its parent scrolls. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: 10,
    backgroundColor: colors.primaryContainer,
  },
  backCard: {
    position: 'absolute',
    backgroundColor: colors.accent,
    transform: [{translateX: 7}, {translateY: -6}, {rotate: '8deg'}],
  },
  frontCard: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.16)',
    transform: [{translateX: -4}, {translateY: 4}, {rotate: '-6deg'}],
  },
  actions: {gap: 12, marginTop: 10},
}));
