import { LIBRARY_LIMITS, typedText } from '../wire';

export type Refusal = keyof typeof LIBRARY_LIMITS | 'stops';

/** A change that would pass a limit. Nothing has changed. */
export class LimitError extends Error {
  constructor(readonly limit: Refusal) {
    super(`No room for more ${limit}`);
  }
}

/** A merge may have passed the limit already, so only a change that adds is refused. */
export function requireRoom(limit: keyof typeof LIBRARY_LIMITS, held: number, added: number): void {
  if (added > 0 && held + added > LIBRARY_LIMITS[limit]) throw new LimitError(limit);
}

type TextProblem = 'required' | 'tooLong' | 'unusable';

/** What is wrong with typed text, by the same rule that the server applies. Outer spaces do not count. */
export function textProblem(typed: string, limit: number, required = true): TextProblem | undefined {
  const text = typed.trim();
  if (text === '') return required ? 'required' : undefined;
  if (text.includes('\0')) return 'unusable';
  // Short text cannot be too long, and skipping the schema for it keeps a link of 200 names quick to check.
  return text.length <= limit || typedText(limit).safeParse(text).success ? undefined : 'tooLong';
}
