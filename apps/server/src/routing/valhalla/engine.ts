import { ApiError } from '../../errors';

export interface ValhallaManeuver {
  type: number;
  instruction?: string;
  street_names?: string[];
  /** Set when the stretch begins under other names than it keeps throughout. */
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  /** Kilometres. */
  length: number;
  /** Seconds. */
  time: number;
  begin_shape_index: number;
  end_shape_index: number;
}

export interface ValhallaLeg {
  shape: string;
  summary: { length: number; time: number };
  maneuvers: ValhallaManeuver[];
}

/** The parts of Valhalla's answers that we read, by the name of the action in its HTTP API. */
export interface Answers {
  route: { trip: { legs: [ValhallaLeg] } };
  locate: { edges: object[] | null }[];
  sources_to_targets: { sources_to_targets: { time: number | null }[][] };
}

/** Valhalla, in this process or behind an address. A call fails with `noRoute()` or `routerUnavailable()`. */
export type Engine = <Action extends keyof Answers>(
  action: Action,
  request: object,
) => Promise<Answers[Action]>;

export const noRoute = (): ApiError =>
  new ApiError(422, 'no_route', 'No route was found. One of the positions may be far from any road or path.');

export const isNoRoute = (error: unknown): boolean => error instanceof ApiError && error.code === 'no_route';

export const routerUnavailable = (): ApiError =>
  new ApiError(503, 'router_unavailable', 'Routes are unavailable at the moment. Try again shortly.');

/** Too far, unconnected regions, no road nearby, unreachable and no path. */
const NO_ROUTE_CODES: unknown[] = [154, 170, 171, 441, 442];

export const errorForCode = (code: unknown): ApiError =>
  NO_ROUTE_CODES.includes(code) ? noRoute() : routerUnavailable();
