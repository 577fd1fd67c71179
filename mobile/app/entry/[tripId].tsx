import { EntryScreen } from '@/components/journal/EntryScreen';
import { Unavailable } from '@/components/navigation/Unavailable';
import { useTripId } from '@/components/navigation/useTripId';
import { placeOfEntry } from '@/lib/journal/drafts';
import { useStored } from '@/lib/storage/shelf';

export default function EntryRoute() {
  const tripId = useTripId();
  const place = useStored(() => placeOfEntry(tripId));
  return place ? (
    <EntryScreen tripId={tripId} placeName={place.placeName} kind={place.kind} />
  ) : (
    <Unavailable />
  );
}
