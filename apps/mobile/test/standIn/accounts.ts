// HANDOVER
export const accountCalls = () => ({});
