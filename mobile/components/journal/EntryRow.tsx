import { router } from 'expo-router';

import { KindGlyph } from '@/components/kinds/KindGlyph';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/lib/format/time';
import { KIND_NAMES } from '@/lib/format/words';
import { drafts, placeOfEntry } from '@/lib/journal/drafts';
import { entries } from '@/lib/journal/entries';
import { useStored } from '@/lib/storage/shelf';

import { Photo } from './Photo';

export function EntryRow({ tripId }: { tripId: string }) {
  const { place, entry, unsaved } = useStored(() => ({
    place: placeOfEntry(tripId),
    entry: entries.read(tripId),
    unsaved: drafts.ids().includes(tripId),
  }));
  if (!place) return null;

  const when = entry && !unsaved ? formatDate(entry.createdAt) : 'Not saved yet';
  return (
    <Row
      title={place.placeName}
      meta={`${KIND_NAMES[place.kind]} · ${when}`}
      thumbnail={
        <>
          <KindGlyph kind={place.kind} />
          {entry?.photoUri && <Photo photoUri={entry.photoUri} />}
        </>
      }
      onPress={() => router.navigate(`/entry/${tripId}`)}
    />
  );
}
