const LOCK = 'user-data';
/** The number of the last turn: a key in `localStorage`, and with the number appended the name of a lock. */
const TURN = 'turn:';
/** A number may never arrive, as when the site's data has just been cleared. */
const PATIENCE_MS = 2000;

export const SHARES_STORAGE: boolean = true;

export function onStoredByOtherTab(key: string, listener: () => void): void {
  addEventListener('storage', (event) => (event.key ?? key) === key && listener());
}

const storedTurn = (): number => Number(localStorage.getItem(TURN));

let announced = { turn: 0, withdraw: (): void => {} };

/**
 * A lock can change hands before the last holder's writes have reached this tab's copy of `localStorage`. They arrive
 * in order, so each turn ends by storing its number and holding a lock of that name, and the next waits to see it.
 */
async function catchUp(): Promise<number> {
  const { held = [] } = await navigator.locks.query();
  const turns = held.map(({ name = '' }) => (name.startsWith(TURN) ? Number(name.slice(TURN.length)) : 0));
  const latest = Math.max(0, ...turns);
  const deadline = performance.now() + PATIENCE_MS;
  while (latest !== announced.turn && storedTurn() < latest && performance.now() < deadline)
    await new Promise((resolve) => setTimeout(resolve, 5));
  return Math.max(latest, storedTurn());
}

function announce(turn: number): Promise<void> {
  try {
    localStorage.setItem(TURN, String(turn));
  } catch {
    // Storage is full, which the change itself has reported if it mattered.
    return Promise.resolve();
  }
  announced.withdraw();
  return new Promise((granted) => {
    const hold = (): Promise<void> =>
      new Promise((withdraw) => {
        announced = { turn, withdraw };
        granted();
      });
    void navigator.locks.request(TURN + turn, { mode: 'shared' }, hold);
  });
}

export async function inTurnWithTabs<Result>(work: () => Promise<Result>): Promise<Result> {
  // Browsers offer locks only on https and localhost.
  if (!navigator.locks) return work();
  return navigator.locks.request(LOCK, async () => {
    const last = await catchUp();
    return work().finally(() => announce(last + 1));
  });
}
