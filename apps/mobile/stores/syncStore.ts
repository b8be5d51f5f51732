// HANDOVER
export const startSync = (): (() => void) => () => undefined;
