import * as z from 'zod';
import { createPreferences } from './createPreferences';

export const useRoutePreferences = createPreferences(
  'route',
  z.object({ stepFree: z.boolean().catch(false), muted: z.boolean().catch(false) }),
);
