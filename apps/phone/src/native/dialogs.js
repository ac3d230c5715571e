import { Alert } from 'react-native';

export const dialogs = {
  /** Shows the system alert. Resolves to whether the player confirmed. */
  confirmAction: ({
    title, message, confirmLabel, cancelLabel, isDestructive,
  }) => new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  }),
};
