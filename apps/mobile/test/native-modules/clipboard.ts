// Follows ClipboardModule.swift and ClipboardModule.kt. Android's `setPrimaryClip` is one Binder transaction.
import { defineExpoModule, isAndroid } from './registry';

const MAX_TRANSACTION_BYTES = 1024 * 1024;

export const clipboard = { text: '' };

defineExpoModule('ExpoClipboard', {
  async setStringAsync(text: string) {
    if (isAndroid && text.length * 2 > MAX_TRANSACTION_BYTES)
      throw new Error('android.os.TransactionTooLargeException');
    clipboard.text = text;
    return true;
  },
});
