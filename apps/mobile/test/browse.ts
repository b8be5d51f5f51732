// Reads and drives Map & List's rows.
import { fireEvent, screen } from '@testing-library/react-native';
import { tap, typeInto, wait } from './app';

/** The names in the rows that are rendered, from the top. The list recycles rows, so their order is their offset. */
export function rowNames(): string[] {
  const offsetOf = (row: ReturnType<typeof screen.getByTestId>): number => {
    let node = row.parent;
    while (node && !node.props.layout) node = node.parent;
    return node?.props.layout.y ?? 0;
  };
  return screen
    .queryAllByTestId('spot-name')
    .sort((a, b) => offsetOf(a) - offsetOf(b))
    .map((name) => name.props.children);
}

export const search = (query: string) => typeInto('Search spots', query);

export const pickChip = (name: string | RegExp) => tap(name, 'checkbox');

export const openRow = (name: string) => tap(screen.getByText(name));

export async function scrollList(y: number) {
  fireEvent.scroll(screen.getByTestId('place-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 1_000_000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await wait();
}
