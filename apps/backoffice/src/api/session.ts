import { type Session, sessionSchema } from '@city-guide/core/wire';

const SESSION_KEY = 'city-guide.editor';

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

let waiting: ((isSignedIn: boolean) => void)[] = [];
let showQuestion: ((isShown: boolean) => void) | undefined;

/** Calls that find their session ended wait here while the editor signs in again. */
export const renewal = {
  /** False if the editor gave up, or no page is there to ask. */
  ask: (): Promise<boolean> =>
    new Promise((resolve) => {
      if (!showQuestion) return resolve(false);
      waiting.push(resolve);
      showQuestion(true);
    }),
  answer(isSignedIn: boolean): void {
    showQuestion?.(false);
    for (const resolve of waiting) resolve(isSignedIn);
    waiting = [];
  },
  /** Gives the function that stops listening. */
  listen(show: (isShown: boolean) => void): () => void {
    showQuestion = show;
    return () => {
      renewal.answer(false);
      showQuestion = undefined;
    };
  },
};
