import { ActivityIndicator, FlatList } from 'react-native';

import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Screen, screenContent } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { StatePanel } from '@/components/ui/StatePanel';
import type { Visit } from '@/lib/collection/visits';
import { useNotes } from '@/lib/notes/useNotes';
import { space } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

import { Composer } from './Composer';
import { NoteRow } from './NoteRow';

export function NotesScreen({ visit }: { visit: Visit }) {
  const colors = useColors();
  const { notes, failure, refresh, loadOlder, showPosted } = useNotes(visit);

  const header = (
    <Column gap="lg">
      <Heading kicker="Notes" title={visit.placeName} />
      {failure && (
        <StatePanel
          banner
          tone="warning"
          icon="cloud-offline-outline"
          title={failure === 'offline' ? 'You’re offline' : 'Couldn’t load the notes'}
          body={notes?.length ? 'These are the notes you saw last.' : 'There may be notes waiting.'}
        >
          <Button label="Try again" onPress={refresh} />
        </StatePanel>
      )}
    </Column>
  );

  const empty = notes ? (
    <StatePanel icon="chatbubble-outline" title="Be the first to leave a note." />
  ) : (
    <ActivityIndicator
      aria-label="Loading notes"
      color={colors.rustFill}
      style={{ margin: space.huge }}
    />
  );

  return (
    <Screen onBack={goBack} ownScroll dock={<Composer visit={visit} onPosted={showPosted} />}>
      <FlatList
        data={notes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoteRow note={item} />}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContent}
        ListHeaderComponent={header}
        ListEmptyComponent={failure ? null : empty}
        ListFooterComponent={
          loadOlder && <Button label="Older notes" look="link" onPress={loadOlder} />
        }
      />
    </Screen>
  );
}
