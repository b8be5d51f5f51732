// HANDOVER
export const startRedemptions = (): (() => void) => () => undefined;
