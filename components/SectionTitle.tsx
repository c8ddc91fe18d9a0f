import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type TextStyle} from 'react-native';
import {AppText} from './AppText';

interface Props {
  style?: StyleProp<TextStyle>;
  children: string;
}

export function SectionTitle({style, children}: Props): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="captionBold"
      color="textSecondary"
      style={[styles.title, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 8, letterSpacing: 0.8, textTransform: 'uppercase'},
});
