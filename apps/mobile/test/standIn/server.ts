// An in-memory API behind the app's own HTTP client. It can be set to delay, fail or refuse.
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/api/client';
import { device } from '../device';
import { accountCalls } from './accounts';
import { type Call, type Handler, Refusal } from './calls';
import { contentCalls, freshContent, publish, withdraw } from './content';
import { freshRedemptions, redemptionCalls } from './redemptions';
import { routeCalls } from './routes';

const freshState = () => ({
  calls: [] as Call[],
  handlers: { ...contentCalls, ...routeCalls, ...redemptionCalls, ...accountCalls() } as Record<
    string,
    Handler
  >,
  delays: {} as Record<string, number>,
  failures: {} as Record<string, number | 'unreachable' | undefined>,
});
let state = freshState();

export const server = {
  publish,
  withdraw,
  reset() {
    state = freshState();
    freshContent();
    freshRedemptions();
  },
  /** The requests that the app has made to one endpoint, such as "GET /route". */
  callsTo: (endpoint: string) => state.calls.filter((call) => call.endpoint === endpoint),
  /** Replaces an endpoint. The handler is given the usual one too, and may throw a `Refusal`. */
  on(endpoint: string, handler: (call: Call, usual: Handler) => unknown) {
    const usual = state.handlers[endpoint];
    state.handlers[endpoint] = (call) => handler(call, usual);
  },
  delay: (endpoint: string, ms: number) => void (state.delays[endpoint] = ms),
  fail: (endpoint: string, how: number | 'unreachable' = 500) => void (state.failures[endpoint] = how),
  recover: (endpoint: string) => void (state.failures[endpoint] = undefined),
};

async function answer(call: Call, config: InternalAxiosRequestConfig) {
  const { delays, failures, handlers } = state;
  const failure = failures[call.endpoint];
  if (!device.online || failure === 'unreachable')
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  if (delays[call.endpoint]) await new Promise((resolve) => setTimeout(resolve, delays[call.endpoint]));
  try {
    if (failure) throw new Refusal(failure, 'failed');
    if (!handlers[call.endpoint]) throw new Refusal(404, 'not_found');
    const data = JSON.stringify(await handlers[call.endpoint](call));
    return { status: 200, statusText: '', headers: {}, config, data };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const data = { error: { code: error.code, message: error.code } };
    throw new AxiosError(error.code, 'ERR_BAD_RESPONSE', config, null, {
      status: error.status,
      statusText: '',
      headers: {},
      config,
      data,
    });
  }
}

http.defaults.adapter = (config) => {
  const call: Call = {
    endpoint: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: config.data && JSON.parse(config.data),
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
  state.calls.push(call);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AxiosError('timeout', 'ECONNABORTED', config)), config.timeout);
    config.signal?.addEventListener?.('abort', () =>
      reject(new AxiosError('canceled', 'ERR_CANCELED', config)),
    );
    void answer(call, config)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
};
