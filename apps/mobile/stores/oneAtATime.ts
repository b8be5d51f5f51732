import { create } from 'zustand';

/**
 * Runs `round` one at a time, with at most one more waiting behind it. A call resolves once a round that began
 * after it has ended. `round` must handle its own failures.
 */
export function oneAtATime(round: () => Promise<void>): () => Promise<void> {
  const rounds = create(() => ({ last: Promise.resolve(), waiting: false }));
  function begin(): Promise<void> {
    rounds.setState({ waiting: false });
    return round();
  }
  return () => {
    const { last, waiting } = rounds.getState();
    if (!waiting) rounds.setState({ last: last.then(begin), waiting: true });
    return rounds.getState().last;
  };
}
