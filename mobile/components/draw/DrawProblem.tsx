import type { ReactNode } from 'react';

import { LocationProblem } from '@/components/location/LocationProblem';
import { PracticeOffer } from '@/components/practice/PracticeOffer';
import { StatePanel } from '@/components/ui/StatePanel';
import type { DrawFailure } from '@/lib/draw/drawCapsule';

interface DrawProblemProps {
  failure: DrawFailure;
  onRetry: () => unknown;
  /** A button that leads to another length. */
  otherLength: ReactNode;
}

export function DrawProblem({ failure, onRetry, otherLength }: DrawProblemProps) {
  const practice = <PracticeOffer onBegin={onRetry} />;
  switch (failure) {
    case 'search-failed':
      return (
        <StatePanel
          banner
          tone="error"
          icon="cloud-offline-outline"
          title="Couldn’t draw a place"
          body="Check your connection and try again."
        />
      );
    case 'no-places':
    case 'no-places-at-all':
      return (
        <StatePanel
          banner
          tone="warning"
          icon="search-outline"
          title="No places nearby, try a longer trip."
          body={
            failure === 'no-places'
              ? 'Nothing at this distance is open and new to you. Another length, mode or starting point may find something.'
              : 'This server may have no places for your area yet.'
          }
        >
          {otherLength}
          {practice}
        </StatePanel>
      );
    default:
      return (
        <LocationProblem banner reason={failure}>
          {practice}
        </LocationProblem>
      );
  }
}
