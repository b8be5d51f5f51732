// HANDOVER
export const startLibrary = (): (() => void) => () => undefined;
