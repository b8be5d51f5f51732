export interface Call {
  endpoint: string;
  params: Record<string, string>;
  body: unknown;
  token?: string;
}

export type Handler = (call: Call) => unknown;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}
