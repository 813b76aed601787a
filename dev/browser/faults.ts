type Fault =
  'storageFull' | 'slowStorage' | 'databaseUnavailable' | 'fileAccessDenied' | 'stalledFileRead';

/** Shows error states in the preview: enter `sessionStorage.fault = 'storageFull'` in the console. */
export function isFaultActive(fault: Fault): boolean {
  return sessionStorage.getItem('fault') === fault;
}
