/** The limit for text that stays over the map. Any larger, it would leave no map to follow. */
export const OVER_MAP = { maxFontSizeMultiplier: 1.4 } as const;
