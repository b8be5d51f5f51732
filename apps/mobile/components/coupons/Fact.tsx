import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

export function Fact({ label, lines }: { label: string; lines: string[] }): ReactElement {
  return (
    <View>
      <Text size="small" color="textSecondary">
        {label}
      </Text>
      {lines.map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </View>
  );
}
