import { View } from 'react-native';

import { EntryRow } from '@/components/journal/EntryRow';
import { Label } from '@/components/ui/Label';
import { StatePanel } from '@/components/ui/StatePanel';
import { drafts } from '@/lib/journal/drafts';
import { entries } from '@/lib/journal/entries';
import { useStored } from '@/lib/storage/shelf';

const RECENT = 3;

/** The last three entries, under any that were begun and not saved. */
export function RecentEntries() {
  const tripIds = useStored(() => [
    ...new Set([...drafts.ids(), ...entries.list(RECENT).map(({ tripId }) => tripId)]),
  ]);
  if (tripIds.length === 0) {
    return (
      <StatePanel
        icon="footsteps-outline"
        title="Nothing saved yet"
        body="The last places you found and saved will show up here."
      />
    );
  }
  return (
    <View>
      <Label variant="kicker" role="heading">
        Lately
      </Label>
      {tripIds.map((tripId) => (
        <EntryRow key={tripId} tripId={tripId} />
      ))}
    </View>
  );
}
