function getRawMessage(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).trim();
}

/** Each platform words a full disk differently. */
export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|no space|enough space|out of space|quota/i.test(getRawMessage(error));
}

/** Returns an error's message as a sentence. For a full disk, it says what to do. */
export function getErrorMessage(error: unknown): string {
  if (isDiskFullError(error)) return 'Your device is out of storage. Free some space, then try again.';
  const message = getRawMessage(error);
  return /[.!?]$/.test(message) ? message : `${message}.`;
}
