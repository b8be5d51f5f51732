// A phone runs one copy of the app. The preview may be open in several tabs, which share their storage.

/** Runs `work` while no other tab does, and once all that they stored can be read here. */
export const inTurnWithTabs = <Result>(work: () => Promise<Result>): Promise<Result> => work();

/** Whether storage may have changed since this copy of the app last read it. */
export const SHARES_STORAGE: boolean = false;

export function onStoredByOtherTab(_key: string, _listener: () => void): void {}
