import type {ReactElement} from 'react';
import {KeyboardAvoidingView, Platform, type ViewProps} from 'react-native';

/**
 * Keeps its content above the keyboard. On Android, react-native-navigation
 * already resizes the screen, and KeyboardAvoidingView would keep a padding of
 * the status bar's height after the keyboard closes.
 */
export function KeyboardAvoidingArea(props: ViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'ios'}
      {...props}
    />
  );
}
