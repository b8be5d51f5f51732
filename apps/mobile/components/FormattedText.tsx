import { createMarkdown } from '@city-guide/core/markdown';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { type Colors, FONTS, radius, space, typeScale } from '@/constants/theme';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useColors } from '@/hooks/useTheme';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

const markdown = createMarkdown();

/** Editors' Markdown. */
export function FormattedText({ children }: { children: string }): ReactElement {
  const colors = useColors();
  const openLink = useOpenLink();
  const rules: RenderRules = {
    image: ({ key, attributes, content }) => (
      <Photo
        key={key}
        url={attributes.src}
        label={content}
        icon="image-outline"
        uncropped
        style={styles.image}
      />
    ),
    link: ({ key, attributes }, label, _parents, looks) => (
      <NativeText key={key} role="link" style={looks.link} onPress={() => openLink(attributes.href)}>
        {label}
      </NativeText>
    ),
    blocklink: ({ key, attributes }, picture) => (
      <Touchable key={key} role="link" onPress={() => openLink(attributes.href)} style={styles.wide}>
        {picture}
      </Touchable>
    ),
  };
  return (
    <Markdown markdownit={markdown} rules={rules} style={looksIn(colors)}>
      {children}
    </Markdown>
  );
}

function looksIn(colors: Colors): StyleSheet.NamedStyles<Record<string, unknown>> {
  // The bold face is a family of its own, which a weight on top would thicken again.
  const bold = { fontFamily: FONTS.bold, fontWeight: 'normal' } as const;
  const heading = { ...bold, marginTop: space.md, marginBottom: space.xs };
  const shaded = { backgroundColor: colors.subtle, borderColor: colors.border };
  return {
    body: { ...typeScale.body, fontFamily: FONTS.regular, color: colors.text },
    paragraph: { marginTop: space.xs, marginBottom: space.sm },
    strong: bold,
    heading1: { ...heading, ...typeScale.title },
    heading2: { ...heading, ...typeScale.heading },
    ...Object.fromEntries(
      [3, 4, 5, 6].map((level) => [`heading${level}`, { ...heading, ...typeScale.body }]),
    ),
    link: { color: colors.accentText, textDecorationLine: 'underline' },
    list_item: { marginBottom: space.xs },
    blockquote: { ...shaded, marginVertical: space.xs, marginLeft: 0 },
    code_inline: { ...shaded, padding: 0 },
    code_block: shaded,
    fence: shaded,
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border, marginVertical: space.xs },
    tr: { borderColor: colors.border },
  };
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.md },
  wide: { width: '100%' },
});
