import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { toAbsoluteUrl } from '@/api/client';
import type { IconName } from '@/constants/icons';
import { useColors, useScheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

interface PhotoProps {
  url: string | undefined;
  /** Shown on a tint while the photo loads, and if it is missing or broken. */
  icon: IconName;
  tint?: string;
  iconSize?: number;
  /** Leave it out where the text beside the photo says it all. */
  label?: string;
  /** Takes the picture's own shape once it is known, in place of cropping it to the style's. */
  uncropped?: boolean;
  style: StyleProp<ViewStyle>;
}

export function Photo({
  url,
  icon,
  tint,
  iconSize = 24,
  label = '',
  uncropped,
  style,
}: PhotoProps): ReactElement {
  const colors = useColors();
  const dark = useScheme() === 'dark';
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: tint ? `${tint}${dark ? '55' : '1A'}` : colors.subtle },
        style,
        aspectRatio !== undefined && { aspectRatio },
      ]}
    >
      {aspectRatio === undefined && <Icon name={icon} size={iconSize} tint={dark ? colors.text : tint} />}
      {url !== undefined && url !== brokenUrl && (
        <Image
          source={{ uri: toAbsoluteUrl(url) }}
          recyclingKey={url}
          accessibilityLabel={label}
          accessible={label !== ''}
          onLoad={
            uncropped ? ({ source }) => setAspectRatio(source.width / source.height || undefined) : undefined
          }
          cachePolicy="memory-disk"
          onError={() => setBrokenUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
