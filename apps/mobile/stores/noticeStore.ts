// HANDOVER
export const startNotices = (): (() => void) => () => undefined;
