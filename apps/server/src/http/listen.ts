import { once } from 'node:events';
import { type AddressInfo, createServer, isIPv6 } from 'node:net';
import { CommandError, reasonOf } from '../errors';
import type { Api } from './api';

export interface Address {
  host: string;
  port: number;
}

/** Longer than the router may take, and shorter than the time that service managers allow before they kill. */
export const DRAIN_MS = 9000;

function cannotListen({ host, port }: Address, error: unknown): CommandError {
  const reason = reasonOf(error);
  if (reason === 'EADDRINUSE')
    return new CommandError(`Port ${port} is in use. Stop what is using it, or choose another with --port.`);
  if (reason === 'EACCES')
    return new CommandError(`You may not listen on port ${port}. Choose one above 1023 with --port.`);
  return new CommandError(
    `Cannot listen on ${host} (${reason}). Give --host one of this machine's addresses.`,
  );
}

/** Tries the address, so that a busy port stops the start before the slow work and not after it. */
export async function requireFree(address: Address): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(address);
  await once(probe, 'listening').catch((error: unknown) => {
    throw cannotListen(address, error);
  });
  await once(probe.close(), 'close');
}

/** Starts answering, and gives the address to open. */
export async function listen(api: Api, address: Address): Promise<string> {
  await api.ready();
  await api.listen(address).catch((error: unknown) => {
    throw cannotListen(address, error);
  });
  return urlOf({ host: address.host, port: (api.server.address() as AddressInfo).port });
}

export function urlOf({ host, port }: Address): string {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

/** Takes no new connections, and ends once the requests under way are answered. */
export async function drain(api: Api): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive after its answer.
  const sweep = setInterval(() => api.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => api.server.closeAllConnections(), DRAIN_MS);
  await api.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
