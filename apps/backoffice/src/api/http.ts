import { errorSchema, type Session, sessionSchema } from '@city-guide/core/wire';
import { HttpError } from 'react-admin';

const SESSION_KEY = 'city-guide.editor';

/** The server's refusals that the pages have words of their own for. */
const WORDED = [
  'conflict',
  'outside_area',
  'wrong_credentials',
  'link_used',
  'bad_photo',
  'not_found',
  'forbidden',
];

export const savedSession = {
  read(): Session | undefined {
    try {
      return sessionSchema.parse(JSON.parse(localStorage.getItem(SESSION_KEY) ?? ''));
    } catch {
      return undefined;
    }
  },
  write: (session: Session): void => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clear: (): void => localStorage.removeItem(SESSION_KEY),
};

interface Call {
  method?: string;
  query?: Record<string, unknown>;
  body?: object;
}

async function toError(response: Response): Promise<HttpError> {
  const { status } = response;
  const { code = '', message } =
    errorSchema.safeParse(await response.json().catch(() => null)).data?.error ?? {};
  if (WORDED.includes(code)) return new HttpError(`errors.${code}`, status);
  if (status === 429) return new HttpError('errors.rate_limited', status);
  return new HttpError(status >= 500 || !message ? 'errors.server' : message, status);
}

/** Calls the server. An error's message is a translation key, or else the server's own words. */
export async function send(path: string, { method, query = {}, body }: Call = {}): Promise<Response> {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query))
    if (value != null && value !== '') search.set(name, String(value));
  const headers = new Headers();
  const token = savedSession.read()?.token;
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (body && !(body instanceof FormData)) headers.set('content-type', 'application/json');
  const response = await fetch(`${path}?${search}`, {
    method: method ?? (body ? 'POST' : 'GET'),
    headers,
    body: body instanceof FormData ? body : JSON.stringify(body),
  }).catch(() => {
    throw new HttpError('errors.offline', 0);
  });
  if (!response.ok) throw await toError(response);
  return response;
}

export async function callAdmin<T>(path: string, call?: Call): Promise<T> {
  const response = await send(`/admin/api/${path}`, call);
  return (response.status === 204 ? undefined : await response.json()) as T;
}
