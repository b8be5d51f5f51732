// HANDOVER
export async function clearRouteCache(): Promise<void> {}
