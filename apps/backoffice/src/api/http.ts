import { errorSchema } from '@city-guide/core/wire';
import { HttpError } from 'react-admin';
import { renewal, savedSession } from './session';

/** The server's refusals that the pages have words of their own for. */
const WORDED = [
  'conflict',
  'outside_area',
  'wrong_credentials',
  'link_used',
  'bad_photo',
  'photo_gone',
  'not_found',
  'forbidden',
];

interface Call {
  method?: string;
  query?: Record<string, unknown>;
  body?: object;
  token?: string;
}

async function toError(response: Response): Promise<HttpError> {
  const { status } = response;
  const { code = '', message } =
    errorSchema.safeParse(await response.json().catch(() => null)).data?.error ?? {};
  if (WORDED.includes(code)) return new HttpError(`errors.${code}`, status, message);
  if (status === 429) return new HttpError('errors.rate_limited', status);
  return new HttpError(status >= 500 || !message ? 'errors.server' : message, status);
}

export const isSignedOut = ({ status }: HttpError): boolean => status === 401 || status === 403;

/** Calls the server. An error's message is a translation key, or else the server's own words. */
export async function send(path: string, { method, query = {}, body, token }: Call = {}): Promise<Response> {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query))
    if (value != null && value !== '') search.set(name, String(value));
  const headers = new Headers();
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

/** Calls as the editor. If the session has ended, the call waits for a new one and is made again. */
export async function sendAsEditor(path: string, call?: Call): Promise<Response> {
  const token = savedSession.read()?.token;
  try {
    return await send(`/admin/api/${path}`, { ...call, token });
  } catch (error) {
    if (!isSignedOut(error as HttpError)) throw error;
    if (savedSession.read()?.token === token && !(await renewal.ask())) throw error;
    return sendAsEditor(path, call);
  }
}

export async function callAdmin<T>(path: string, call?: Call): Promise<T> {
  const response = await sendAsEditor(path, call);
  return (response.status === 204 ? undefined : await response.json()) as T;
}
