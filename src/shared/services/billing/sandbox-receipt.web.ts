// A cookie, apart from the app's records, as a real store's would be.
export const readReceipt = async (): Promise<string> =>
  /(?:^|; )sandbox-receipt=([\w-]*)/.exec(document.cookie)?.[1] ?? "";

export const writeReceipt = async (receipt: string): Promise<void> => {
  document.cookie = `sandbox-receipt=${receipt}; max-age=34560000; samesite=strict`;
};
