import type { GuideStep } from '@city-guide/core/guidance';
import type { Maneuver } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** A point in a square of side 24, with y growing downward. */
type Point = readonly [x: number, y: number];

/** Lines for turns to the right; the last one ends in the arrowhead. The icon font has no turn arrows. */
// prettier-ignore
const ARROWS = {
  straight: [[[12, 22], [12, 3]]],
  slight: [[[8, 22], [8, 14], [18, 4]]],
  turn: [[[5, 22], [5, 13], [6.2, 10.2], [9, 9], [21, 9]]],
  sharp: [[[5, 22], [5, 4], [19, 18]]],
  keep: [[[11, 14], [6, 9]], [[11, 22], [11, 14], [21, 4]]],
  uturn: [[[4, 22], [4, 9], [5.8, 4.8], [10, 3], [14.2, 4.8], [16, 9], [16, 19]]],
  merge: [[[5, 22], [12, 14]], [[19, 22], [12, 14], [12, 3]]],
} as const satisfies Record<string, Point[][]>;

const LOOKS: Record<Maneuver, { arrow: keyof typeof ARROWS } | { icon: IconName }> = {
  depart: { icon: 'navigate' },
  straight: { arrow: 'straight' },
  slight_left: { arrow: 'slight' },
  left: { arrow: 'turn' },
  sharp_left: { arrow: 'sharp' },
  slight_right: { arrow: 'slight' },
  right: { arrow: 'turn' },
  sharp_right: { arrow: 'sharp' },
  keep_left: { arrow: 'keep' },
  keep_right: { arrow: 'keep' },
  uturn: { arrow: 'uturn' },
  merge: { arrow: 'merge' },
  roundabout: { icon: 'refresh' },
  roundabout_exit: { icon: 'exit-outline' },
  stairs: { icon: 'footsteps' },
  elevator: { icon: 'swap-vertical' },
  escalator: { icon: 'trending-up' },
  ferry: { icon: 'boat' },
  arrive: { icon: 'flag' },
};

const THICKNESS = 3;
const BARB = 7;

function strokesOf(lines: readonly (readonly Point[])[]): [Point, Point][] {
  const strokes = lines.flatMap((line) =>
    line.slice(1).map((to, index): [Point, Point] => [line[index]!, to]),
  );
  const [[x, y], tip] = strokes.at(-1)!;
  const back = Math.atan2(y - tip[1], x - tip[0]);
  const barbs = [back - Math.PI / 4, back + Math.PI / 4].map((angle): [Point, Point] => [
    tip,
    [tip[0] + BARB * Math.cos(angle), tip[1] + BARB * Math.sin(angle)],
  ]);
  return [...strokes, ...barbs];
}

export function ManeuverIcon({
  step: { maneuver },
  size,
  color,
}: {
  step: GuideStep;
  size: number;
  color: ColorName;
}): ReactElement {
  const colors = useColors();
  const look = LOOKS[maneuver];
  if ('icon' in look) return <Icon name={look.icon} size={size} color={color} />;
  const scale = size / 24;
  const height = THICKNESS * scale;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, transform: [{ scaleX: maneuver.endsWith('left') ? -1 : 1 }] }}
    >
      {strokesOf(ARROWS[look.arrow]).map(([[x1, y1], [x2, y2]], index) => {
        const width = Math.hypot(x2 - x1, y2 - y1) * scale + height;
        const place = {
          left: ((x1 + x2) * scale - width) / 2,
          top: ((y1 + y2) * scale - height) / 2,
          width,
          height,
        };
        const transform = [{ rotate: `${Math.atan2(y2 - y1, x2 - x1)}rad` }];
        return (
          <View
            key={index}
            style={{
              position: 'absolute',
              ...place,
              transform,
              borderRadius: height,
              backgroundColor: colors[color],
            }}
          />
        );
      })}
    </View>
  );
}
