import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Browsers offer `randomUUID` only over https, which a preview on a LAN lacks. */
export const newId = (): string => v4({ random: getRandomBytes(16) });
