import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { space } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

/** One of a form's pair. With large text both still fit on one line: stacked, they would leave no room to type. */
export function FooterButton({ icon, ...props }: ComponentProps<typeof Button>): ReactElement {
  const largeText = useLargeText();
  return (
    <Button
      {...props}
      small={largeText}
      icon={largeText ? undefined : icon}
      style={[styles.share, largeText && styles.tight]}
    />
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  tight: { paddingHorizontal: space.xs },
});
