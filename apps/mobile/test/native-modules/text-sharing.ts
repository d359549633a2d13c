// Follows React Native's RCTActionSheetManager.mm and ShareModule.kt.
import { NativeModules } from 'react-native';

export const sharedTexts: string[] = [];

NativeModules.ShareModule = {
  async share({ message }) {
    sharedTexts.push(message);
    return { action: 'sharedAction' };
  },
};

NativeModules.ActionSheetManager = {
  /** The user dismisses the sheet. */
  showShareActionSheetWithOptions({ message }, _onFailure, onClose) {
    sharedTexts.push(message);
    onClose(false, null);
  },
};
