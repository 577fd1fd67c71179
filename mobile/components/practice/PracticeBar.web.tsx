import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { Across } from '@/components/ui/Stacks';
import { useIsTravelling } from '@/lib/capsules/sealed';
import {
  cycleSpeedUp,
  endPractice,
  steer,
  toggleFollowing,
  toggleWalking,
  usePracticeWalk,
} from '@/lib/practice/practiceWalk.web';
import { space } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

const STEER_DEG = 30;

function Controls() {
  const { walking, following, speedUp } = usePracticeWalk();
  return (
    <Across centered gap="xs" style={styles.controls}>
      <Button
        label="Steer left"
        icon="arrow-undo-outline"
        iconOnly
        onPress={() => steer(-STEER_DEG)}
      />
      <Button
        label="Steer right"
        icon="arrow-redo-outline"
        iconOnly
        onPress={() => steer(STEER_DEG)}
      />
      <Button
        label={walking ? 'Stand still' : 'Walk'}
        icon={walking ? 'pause-outline' : 'walk-outline'}
        iconOnly
        onPress={toggleWalking}
      />
      <Button label={following ? 'Stop following' : 'Follow the arrow'} onPress={toggleFollowing} />
      <Button label="Speed up" shortLabel={`${speedUp}×`} onPress={cycleSpeedUp} />
    </Across>
  );
}

/** Says on every screen that the position is pretend, and steers it during a trip. */
export function PracticeBar() {
  const colors = useColors();
  const { active, regionName } = usePracticeWalk();
  const isTravelling = useIsTravelling();
  if (!active) return null;

  return (
    <Across
      role="region"
      aria-label="Practice walk"
      centered
      gap="xs"
      style={[styles.bar, { backgroundColor: colors.amberTint }]}
    >
      <Label variant="detail" color="amberText" style={styles.words}>
        {`Practice walk in ${regionName}`}
      </Label>
      {isTravelling ? <Controls /> : <Button label="Leave" look="quiet" onPress={endPractice} />}
    </Across>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs },
  words: { padding: space.xs },
  controls: { maxWidth: '100%', paddingBottom: space.sm },
});
