/** A page that is closed runs nothing. */
export const setBackgroundCheck = (): Promise<void> => Promise.resolve();
