const actual = jest.requireActual('zustand');
const resets: (() => void)[] = [];

/** zustand, with a way to forget all that is in memory, as a restart does. */
export const zustand = {
  ...actual,
  create: function create(initial?: unknown): unknown {
    if (!initial) return create;
    const store = actual.create(initial);
    const { setState, getInitialState } = store;
    resets.push(() => setState(getInitialState(), true));
    return store;
  },
};

export const resetStores = () => resets.forEach((reset) => reset());
