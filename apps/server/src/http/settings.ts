import * as z from 'zod';

const count = z.coerce.number().int().min(1);
const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);
const isRange = (range: string): boolean => proxySchema.safeParse(range).success && !range.endsWith('/0');

export const httpSettingsSchema = z.object({
  /** Requests a minute from one address. A carrier puts a whole crowd of phones behind one. */
  RATE_LIMIT: z.union([z.literal('off'), count], 'Expected off, or requests a minute').default(12_000),
  /** Addresses only: trusting anyone's X-Forwarded-For would let every client choose its own. */
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .refine(
      (ranges) => ranges.every(isRange),
      "Expected the proxies' addresses, such as 127.0.0.1 or 10.0.0.0/8",
    )
    .optional(),
  MAX_REQUESTS: count.default(1000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
});
export type HttpSettings = z.infer<typeof httpSettingsSchema>;
