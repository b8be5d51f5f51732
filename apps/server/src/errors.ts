/** A refusal that the API sends as `{error: {code, message}}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Stops a command with one line, which names the cause and the remedy. */
export class CommandError extends Error {}
