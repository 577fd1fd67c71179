import { resolve } from 'node:path';
import { z } from 'zod';

import { OperatorError } from './errors';

export const SETTINGS_HELP = `
Settings (environment variables):
  PORT                port to listen on (3000)
  HOST                address to listen on (127.0.0.1; 0.0.0.0 lets phones in)
  DATA_DIR            folder for the databases (./data)
  RATE_LIMIT_PER_MIN  requests a minute from one address; scales every limit (240)
  TRUST_PROXY         addresses or CIDR ranges of your reverse proxy, with commas
  WEB_DIR             folder of the web build (the one in this package)`;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
  error: 'expected addresses, CIDR ranges or "loopback"',
});

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  RATE_LIMIT_PER_MIN: z.coerce.number().positive().default(240),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  WEB_DIR: z.string().optional(),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: NodeJS.ProcessEnv, defaultWebDir: string) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    const faults = error.issues.map(
      ({ path: [name = ''], message }) => `${String(name)}=${given[String(name)]}: ${message}`,
    );
    throw new OperatorError(faults.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    rateLimitPerMin: data.RATE_LIMIT_PER_MIN,
    trustedProxies: data.TRUST_PROXY,
    webDir: resolve(data.WEB_DIR ?? defaultWebDir),
  };
}
