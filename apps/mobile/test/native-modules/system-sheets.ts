// Follows React Native's RCTActionSheetManager.mm and ShareModule.kt.
import { NativeModules } from 'react-native';

export const sharedTexts: string[] = [];

let actionSheet: { options: string[]; onPress: (index: number) => void };

NativeModules.ShareModule = {
  async share({ message }) {
    sharedTexts.push(message);
    return { action: 'sharedAction' };
  },
};

NativeModules.ActionSheetManager = {
  showActionSheetWithOptions: ({ options }, onPress) => (actionSheet = { options, onPress }),
  dismissActionSheet: jest.fn(),
  /** The user dismisses the sheet. */
  showShareActionSheetWithOptions({ message }, _onFailure, onClose) {
    sharedTexts.push(message);
    onClose(false, null);
  },
};

export function pressActionSheetOption(title: string): void {
  actionSheet.onPress(actionSheet.options.indexOf(title));
}
