const AWAY_CODES = [
  // The network.
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/,
  // SQLite is locked or without disk.
  /^SQLITE_(BUSY|FULL|IOERR)/,
  // PostgreSQL is disconnected, short of resources, restarting or a standby, or it gave up on a query or a lock.
  /^(08...|53...|57P0[123]|25006|25P03|57014|55P03|40P01)$/,
];
/** pg gives these no code. */
const AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client has encountered a connection error)/;

/** Whether the database is out of reach or locked for now, so that the same request may work later. */
export function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  // A stopped PostgreSQL's socket file is simply not there.
  return syscall === 'connect' || AWAY_CODES.some((codes) => codes.test(code)) || AWAY_MESSAGE.test(message);
}
