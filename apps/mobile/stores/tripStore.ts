// HANDOVER
export const startTrip = (): (() => void) => () => undefined;
