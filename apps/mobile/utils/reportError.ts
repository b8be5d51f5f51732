/** Notes a failure that the user cannot act on. Keep positions, tokens and codes out of the message. */
export function reportError(error: unknown): void {
  console.warn(error instanceof Error ? `${error.name}: ${error.message}` : String(error));
}
