import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SMALLEST = 150;

interface StageProps {
  maxSide?: number;
  /** Draws a square picture of the given side. */
  children: (side: number) => ReactNode;
}

/** Gives a picture whatever room the words around it leave. */
export function Stage({ maxSide = 360, children }: StageProps) {
  const [room, setRoom] = useState(0);
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen hidden behind another measures as nothing.
        if (layout.width > 0) setRoom(Math.min(layout.width, layout.height));
      }}
    >
      <View style={styles.picture}>{room > 0 && children(Math.min(room, maxSide))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: SMALLEST },
  picture: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
