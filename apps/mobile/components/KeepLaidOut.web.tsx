import type { ReactElement } from 'react';

const RULE = `[style*="display: none"]:has([data-keep-laid-out]) { display: flex !important; visibility: hidden }`;

/** The navigator takes a covered screen out of the layout, where a measured list finds no heights and loses its place. */
export const KeepLaidOut = (): ReactElement | null => <style data-keep-laid-out>{RULE}</style>;
