import type { ErrorEvent } from '@sentry/react-native';

const HIDDEN = '[hidden]';

/** Our own messages hold nothing private, but a library's may quote what it was given. */
const PRIVATE = [
  // A query or a fragment: positions, shared groups and a provider's code travel there.
  /[?#][^\s=?#]+=\S*/g,
  /Bearer\s+\S+/gi,
  // A token, or an id.
  /[\w-]{32,}/g,
  // A latitude or a longitude.
  /-?\d{1,3}\.\d{3,}/g,
  /[^\s@]{1,64}@\S+/g,
  // The value of a field that holds a secret.
  /(code|password|token)["']?\s*[:=]\s*("[^"]*"|\S+)/gi,
];

/** Texts that no pattern can tell from a word. */
const listers = new Set<() => string[]>();

/** Hides whatever `list` returns at the time of a report, until the returned function is called. */
export function hideInReports(list: () => string[]): () => void {
  listers.add(list);
  return () => void listers.delete(list);
}

export function scrubText(text: string): string {
  // Longest first, since one may be the start of another.
  const listed = [...listers].flatMap((list) => list()).sort((a, b) => b.length - a.length);
  return [...listed, ...PRIVATE].reduce<string>((rest, secret) => rest.replaceAll(secret, HIDDEN), text);
}

/** Leaves what failed, where in the code, and on which version and device. */
export function scrubReport(report: ErrorEvent): ErrorEvent {
  const { message, exception } = report;
  return {
    ...report,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    transaction: undefined,
    user: undefined,
    message: message && scrubText(message),
    exception: exception && {
      values: exception.values?.map((thrown) => ({
        ...thrown,
        value: thrown.value && scrubText(thrown.value),
        stacktrace: thrown.stacktrace && {
          ...thrown.stacktrace,
          frames: thrown.stacktrace.frames?.map((frame) => ({
            ...frame,
            filename: frame.filename?.split(/[?#]/)[0],
          })),
        },
      })),
    },
  };
}
