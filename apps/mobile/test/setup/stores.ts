const actual = jest.requireActual('zustand');
const resets: (() => void)[] = [];

/** zustand, with a way to forget all that is in memory, as a restart does. */
export const zustand = {
  ...actual,
  create: function create(initial?: () => unknown): unknown {
    if (!initial) return create;
    const store = actual.create(initial);
    const { setState } = store;
    // Worked out again, since a store may note the time at which the process began.
    resets.push(() => setState(initial(), true));
    return store;
  },
};

export const resetStores = () => resets.forEach((reset) => reset());
