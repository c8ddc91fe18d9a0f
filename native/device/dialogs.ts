import {Alert} from 'react-native';
import type {DialogService} from '../../services/dialogs';

export const dialogs: DialogService = {
  alert: ({title, message, confirmLabel}) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [{text: confirmLabel, onPress: () => resolve()}],
        {cancelable: true, onDismiss: resolve},
      );
    }),

  confirm: ({title, message, confirmLabel, cancelLabel, isDestructive}) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        {cancelable: true, onDismiss: () => resolve(false)},
      );
    }),
};
