// HANDOVER
export const startPush = (): (() => void) => () => undefined;
