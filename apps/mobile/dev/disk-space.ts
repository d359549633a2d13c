/** Throws as a write to a full disk does, while `sessionStorage.isDiskFull` is set. */
export function checkDiskSpace(): void {
  if (sessionStorage.getItem('isDiskFull')) throw new Error('No space left on device');
}
