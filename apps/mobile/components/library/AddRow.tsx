import type { ReactElement } from 'react';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { useColors } from '@/hooks/useTheme';

/** The row of a picker that makes a new choice. */
export function AddRow(props: { label: string; onPress: () => void }): ReactElement {
  return <Row {...props} leading={<IconDisc icon="add" fill={useColors().outline} />} />;
}
