import type { KindCode } from '@thataway/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Field } from '@/components/ui/Field';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/lib/format/time';
import { KIND_NAMES } from '@/lib/format/words';
import {
  changeDraft,
  deleteEntry,
  discardDraft,
  drafts,
  isTooLong,
  readDraft,
  saveDraft,
} from '@/lib/journal/drafts';
import { entries, ENTRY_MAX_CHARS } from '@/lib/journal/entries';
import { useStored } from '@/lib/storage/shelf';

import { EntryPhoto } from './EntryPhoto';

interface EntryScreenProps {
  tripId: string;
  placeName: string;
  kind: KindCode;
}

export function EntryScreen({ tripId, placeName, kind }: EntryScreenProps) {
  const draft = useStored(() => readDraft(tripId));
  const entry = useStored(() => entries.read(tripId));
  const isChanged = useStored(() => drafts.ids().includes(tripId));

  function save() {
    saveDraft(tripId);
    router.dismissTo('/journal');
  }

  function remove() {
    deleteEntry(tripId);
    goBack();
  }

  const deleteButton = entry && (
    <ConfirmButton
      label="Delete"
      look="danger"
      question="Delete this entry?"
      consequence="Its words and photo are gone for good. The place still counts in your collection."
      onPress={remove}
    />
  );

  return (
    <Screen
      onBack={goBack}
      corner={deleteButton}
      dock={<Button label="Save" look="filled" disabled={isTooLong(draft)} onPress={save} />}
    >
      <Heading
        kicker={entry ? `${KIND_NAMES[kind]} · ${formatDate(entry.createdAt)}` : KIND_NAMES[kind]}
        title={placeName}
      />
      <Field
        label="A few words"
        placeholder="What was it like?"
        value={draft.text}
        onChangeText={(text) => changeDraft(tripId, { text })}
        maxChars={ENTRY_MAX_CHARS}
        multiline
        style={styles.text}
      />
      <EntryPhoto tripId={tripId} photoUri={draft.photoUri} />
      <View>
        <Row
          title="Route map"
          thumbnail={<Icon name="map-outline" />}
          onPress={() => router.navigate(`/route/${tripId}`)}
        />
        <Row
          title="Notes"
          thumbnail={<Icon name="chatbubble-outline" />}
          onPress={() => router.navigate(`/notes/${tripId}`)}
        />
      </View>
      {isChanged && (
        <ConfirmButton
          label="Discard changes"
          look="quiet"
          question="Discard your changes?"
          consequence="Whatever you haven’t saved here will be lost."
          onPress={() => discardDraft(tripId)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 120 } });
