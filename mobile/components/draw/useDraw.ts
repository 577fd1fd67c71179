import type { Outing } from '@thataway/contract';
import { useState } from 'react';

import { usePress } from '@/components/ui/usePress';
import { drawCapsule, type DrawFailure, type DrawResult } from '@/lib/draw/drawCapsule';

/** A draw or redraw, with why the last one failed. */
export function useDraw(onDrawn: (drawn: DrawResult & { ok: true }) => void, redrawnId?: string) {
  const [failure, setFailure] = useState<DrawFailure>();
  const { press: draw, busy } = usePress(async ({ durationMin, mode }: Outing) => {
    const result = await drawCapsule({ durationMin, mode }, redrawnId);
    setFailure(result.ok ? undefined : result.reason);
    if (result.ok) onDrawn(result);
  });
  return { draw, busy, failure, forgetFailure: () => setFailure(undefined) };
}
