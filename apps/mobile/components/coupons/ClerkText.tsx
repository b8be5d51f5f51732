import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/Text';

/** A line of the proof. It grows only a little with the owner's text size, so that a clerk sees all at once. */
export const ClerkText = (props: TextProps): ReactElement => (
  <Text center maxFontSizeMultiplier={1.2} {...props} />
);

interface BilingualProps extends Omit<TextProps, 'children'> {
  ja: string;
  /** The same in the app's language. */
  own: string;
}

/** Japanese for the clerk, with the visitor's language in small type under it. */
export function Bilingual({ ja, own, ...props }: BilingualProps): ReactElement {
  return (
    <>
      <ClerkText bold accessibilityLanguage="ja" {...props}>
        {ja}
      </ClerkText>
      {own !== ja && (
        <ClerkText size="small" color={props.color ?? 'textSecondary'}>
          {own}
        </ClerkText>
      )}
    </>
  );
}
