import { LIGHTS } from './scenery';
import { picture } from './svg';
import { VIEWS } from './views';
import { stillLife, WARES } from './wares';

/** Every picture that can be drawn, as SVG by name: "castle", "castle-dusk", "coffee", "coffee-2". */
export const ILLUSTRATIONS = new Map<string, string>([
  ...Object.entries(VIEWS).flatMap(([name, draw]) =>
    Object.entries(LIGHTS).map(
      ([time, light]) => [time === 'day' ? name : `${name}-${time}`, picture(draw(light))] as const,
    ),
  ),
  ...Object.entries(WARES).flatMap(([name, draw], i) =>
    [name, `${name}-2`].map((variant, j) => [variant, picture(stillLife(draw, i + j))] as const),
  ),
]);
