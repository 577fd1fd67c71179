import { View } from 'react-native';

import { EntryRow } from '@/components/journal/EntryRow';
import { Label } from '@/components/ui/Label';
import { drafts } from '@/lib/journal/drafts';
import { entries } from '@/lib/journal/entries';
import { useStored } from '@/lib/storage/shelf';

const RECENT = 3;

/** The last three entries, under any that were begun and not saved. */
export function RecentEntries() {
  const tripIds = useStored(() => [
    ...new Set([...drafts.ids(), ...entries.list(RECENT).map(({ tripId }) => tripId)]),
  ]);
  return (
    <View>
      <Label variant="kicker" role="heading">
        Lately
      </Label>
      {tripIds.map((tripId) => (
        <EntryRow key={tripId} tripId={tripId} />
      ))}
      {tripIds.length === 0 && (
        <Label color="secondaryText">The places you find and save will show up here.</Label>
      )}
    </View>
  );
}
