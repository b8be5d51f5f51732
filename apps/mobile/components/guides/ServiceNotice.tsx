import type { TransportGuide } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';

interface ServiceNoticeProps {
  guide: TransportGuide;
  style?: StyleProp<ViewStyle>;
}

export function ServiceNotice({ guide, style }: ServiceNoticeProps): ReactElement | null {
  const text = useFormat().local(guide.serviceNotice, guide.serviceNoticeEn);
  return text ? <Banner tone="accent" icon="alert-circle-outline" text={text} style={style} /> : null;
}
