import * as Haptics from 'expo-haptics';
import { IS_PREVIEW } from '@/constants/config';

const EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  firm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** A device with no motor rejects the request, which changes nothing for the user. */
export function haptic(effect: keyof typeof EFFECTS): void {
  if (!IS_PREVIEW) EFFECTS[effect]().catch(() => undefined);
}
