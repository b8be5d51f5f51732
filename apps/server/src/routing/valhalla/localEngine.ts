import type { Actor } from '@valhallajs/valhallajs';
import { builtOnce } from '../../city/builtOnce';
import { CommandError, reasonOf } from '../../errors';
import type { Services } from '../../services';
import { buildGraph } from './buildGraph';
import { valhallaConfig } from './config';
import { type Answers, type Engine, errorForCode } from './engine';

/**
 * The binding's threads know an actor by its address in memory. If one were collected, a new one at the same
 * address would answer from the old one's graph.
 */
const actors: Actor[] = [];

/** Valhalla in this process, on a graph that is built from the city's extract when needed. */
export async function openActor(services: Pick<Services, 'folder' | 'dataDir' | 'say'>): Promise<Actor> {
  const valhalla = await import('@valhallajs/valhallajs').catch((error: unknown) => {
    throw new CommandError(
      `The built-in router cannot run on this ${process.platform} ${process.arch} machine (${reasonOf(error)}). Use Linux with libbsd installed or macOS 15 on Apple silicon, or set VALHALLA_URL to a Valhalla service.`,
    );
  });
  const { folder } = services;
  const part = {
    name: 'graph',
    version: 1,
    inputs: [valhalla.VALHALLA_VERSION, folder.driveOn],
    progress: 'Building the routing graph…',
  };
  const graphDir = await builtOnce(services, part, (outDir) => buildGraph(folder, outDir));
  const actor = new valhalla.Actor(valhallaConfig(graphDir));
  actors.push(actor);
  return actor;
}

const METHODS = { route: 'route', locate: 'locate', sources_to_targets: 'matrix' } as const;

export function localEngine(actor: Actor): Engine {
  return async (action, request) => {
    try {
      return (await actor[METHODS[action]](request)) as Answers[typeof action];
    } catch (error) {
      throw errorForCode((error as { code?: number }).code);
    }
  };
}
