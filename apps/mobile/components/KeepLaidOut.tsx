import type { ReactElement } from 'react';

/** Keeps the screen around it laid out while another covers it, as a phone does anyway. */
export const KeepLaidOut = (): ReactElement | null => null;
