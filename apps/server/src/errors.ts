/** A refusal that the API sends as `{error: {code, message}}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export const overloaded = (): ApiError =>
  new ApiError(503, 'overloaded', 'The server is too busy at the moment. Try again shortly.');

/** Stops a command with one line, which names the cause and the remedy. */
export class CommandError extends Error {}

/** A caught error in a few words on one line: a system error's code, or else the message. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  // A host name with several addresses fails with a code and no message.
  return code && (syscall || !message) ? code : message.replace(/\s+/g, ' ').trim();
}
