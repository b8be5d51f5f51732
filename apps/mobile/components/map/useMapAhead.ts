/** Readies the map while a screen that leads to one is read. A phone's map is part of the app already. */
export const useMapAhead = (): void => undefined;
