import { errorSchema } from '@city-guide/core/wire';
import { type AxiosRequestConfig, create, isAxiosError } from 'axios';
import { API_URL } from '@/constants/config';

const TIMEOUT_MS = 10_000;

/** A failed request. It carries no URL, header or body, so it is safe to report. */
export class RequestError extends Error {
  constructor(
    /** The server's error code, or `timeout`, `unreachable` or `cancelled` when there was no answer. */
    readonly code: string,
    readonly status?: number,
  ) {
    super(`Request failed: ${code}`);
  }

  /** Whether sending the same request again may succeed. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500 || this.status === 429;
  }
}

export interface Credentials {
  token: () => string | null;
  /** Called with the token that the server refused. */
  onRefused: (token: string) => void;
}

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

export const http = create({ baseURL: API_URL, timeout: TIMEOUT_MS });

const UNANSWERED: Record<string, string> = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'signal' | 'timeout'
> {
  /** In place of the current session's; null sends none. */
  token?: string | null;
}

/** Sends a request and returns its answer as checked by `parse`. */
export async function request<Answer>(
  url: string,
  parse: (json: unknown) => Answer,
  { token = credentials?.token(), ...config }: RequestOptions = {},
): Promise<Answer> {
  try {
    const { data } = await http.request({
      url,
      ...config,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    return parse(data);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { response, code = '' } = error;
    if (!response) throw new RequestError(UNANSWERED[code] ?? 'unreachable');
    if (response.status === 401 && token) credentials?.onRefused(token);
    throw new RequestError(
      errorSchema.safeParse(response.data).data?.error.code ?? 'unknown',
      response.status,
    );
  }
}

/** A photo's address, which may be a path on the API's origin. */
export const toAbsoluteUrl = (url: string): string => (url.startsWith('/') ? API_URL + url : url);
