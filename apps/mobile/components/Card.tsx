import { Children, Fragment, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  /** Its children are rows: no padding, and a hairline between them. */
  rows?: boolean;
}

export function Card({ rows, style, children, ...props }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        !rows && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
    >
      {rows
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={(row as ReactElement).key}>
              {index > 0 && <Hairline />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export function Hairline(): ReactElement {
  return <View style={[styles.hairline, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.sm },
  hairline: { height: StyleSheet.hairlineWidth },
});
