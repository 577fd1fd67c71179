import { z } from 'zod';

export const KINDS = [
  'park',
  'cafe',
  'bakery',
  'library',
  'museum',
  'bookshop',
  'gift_shop',
  'market',
  'garden',
  'pier',
  'viewpoint',
  'plaza',
  'landmark',
  'gallery',
  'church',
  'tea_house',
  'ice_cream',
  'deli',
  'florist',
  'record_shop',
  'playground_park',
  'waterfront',
] as const;

export const kindSchema = z.enum(KINDS);
export type KindCode = z.infer<typeof kindSchema>;
