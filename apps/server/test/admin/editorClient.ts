import { sessionSchema } from '@city-guide/core/wire';
import { clientOf, PASSWORD } from '../data/client';

export const EDITOR = { email: 'clerk@example.org', password: PASSWORD };

/** Signs in as an editor who exists, and speaks to the back office's API. */
export async function signInEditor(url: string, credentials = EDITOR) {
  const { token } = sessionSchema.parse(
    (await clientOf(url).send('POST', '/auth/session', credentials)).body,
  );
  const call = (path: string, init?: RequestInit) =>
    fetch(`${url}/admin/api/${path}`, { ...init, headers: { authorization: `Bearer ${token}` } });
  const send = async <Body = { id: string; revision: number }>(
    method: string,
    path: string,
    body?: unknown,
  ) =>
    (await clientOf(url, token).send(method, `/admin/api/${path}`, body)) as { status: number; body: Body };
  const upload = (path: string, content: string | Uint8Array, { fileName = 'a.csv', keep = '' } = {}) => {
    const body = new FormData();
    if (keep) body.set('keep', keep);
    body.set('file', new Blob([Buffer.from(content)]), fileName);
    return call(path, { method: 'POST', body });
  };
  return { call, send, upload };
}
export type EditorClient = Awaited<ReturnType<typeof signInEditor>>;
