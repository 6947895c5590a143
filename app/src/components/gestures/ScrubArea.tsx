import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Covers its parent and follows a finger or a pointer sideways. The page still scrolls. */
export function ScrubArea({ onPoint }: { onPoint(x: number | undefined): void }) {
  const follow = ({ x }: { x: number }): void => onPoint(x);
  const leave = (): void => onPoint(undefined);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(leave),
    Gesture.Hover().runOnJS(true).onUpdate(follow).onFinalize(leave),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
