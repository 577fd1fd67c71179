import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '..');
export const MOBILE = resolve(ROOT, 'mobile');
