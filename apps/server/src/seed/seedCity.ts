// HANDOVER
import type { Services } from '../services';

export async function seedCity(_services: Services): Promise<void> {}
