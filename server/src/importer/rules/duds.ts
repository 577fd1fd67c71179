import type { KindCode } from '@thataway/contract';

import type { Tags } from '../feature';
import type { DropReason } from '../summary';
import { isPrivate, isSchool } from './access';
import { matcher } from './tagPattern';

const isDisused = matcher(
  { disused: 'yes' },
  { abandoned: 'yes' },
  { opening_hours: 'closed,off' },
);

const PLAQUES = 'plaque,stolperstein,blue_plaque';
const isSlight = matcher({ memorial: PLAQUES }, { 'memorial:type': PLAQUES });

/** Why a place's own tags rule it out, if they do. */
export function dudReason(tags: Tags, kind: KindCode): DropReason | undefined {
  if (isSchool(tags)) return 'at a school';
  if (isPrivate(tags)) return 'private';
  if (isDisused(tags)) return 'disused';
  if (kind === 'landmark' && isSlight(tags)) return 'not worth the walk';
  return undefined;
}
