/** Returns an error's message as a sentence. A full disk, which each platform words differently, says what to do. */
export function getErrorMessage(error: unknown): string {
  const message = (error instanceof Error ? error.message : String(error)).trim();
  if (/ENOSPC|no space|enough space|out of space|quota/i.test(message)) {
    return 'Your device is out of storage. Free some space, then try again.';
  }
  return /[.!?]$/.test(message) ? message : `${message}.`;
}
