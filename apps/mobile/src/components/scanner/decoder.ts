/** Phones decode with the system's own reader. */
export const prepareDecoder = (): Promise<unknown> => Promise.resolve();
