/** A phone has the app's files already. */
export const keepAppOffline = (): void => undefined;
