import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { radii, sizes, toTint } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { MAX_RATING, MIN_RATING } from '@domain/fields';
import { Text } from '../Text';

interface RatingSliderProps {
  label: string;
  value: number | undefined;
  onChange(rating: number): void;
}

const STOPS = Array.from({ length: MAX_RATING }, (_, index) => index + MIN_RATING);
const DRAG_THRESHOLD = 8;

/** Keyed by keyboard key or accessibility action. */
const STEP_SIZES: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  End: MAX_RATING,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -MAX_RATING,
};

/** Unlike the platform sliders, it can be unset and each stop takes a tap. */
export function RatingSlider({ label, value = 0, onChange }: RatingSliderProps): ReactElement {
  const colors = useColors();
  const trackRef = useRef<View>(null);
  const touchStart = useRef({ x: 0, y: 0 });

  function selectRating(rating: number): void {
    onChange(Math.min(MAX_RATING, Math.max(MIN_RATING, rating)));
  }

  function applyStep(stepName: string): void {
    const stepSize = STEP_SIZES[stepName];
    if (stepSize) selectRating(value + stepSize);
  }

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    touchStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  // A vertical drag is left to the scroll view, so scrolling past the slider sets no rating.
  function isHorizontalDrag({ nativeEvent }: GestureResponderEvent): boolean {
    const deltaX = Math.abs(nativeEvent.pageX - touchStart.current.x);
    const deltaY = Math.abs(nativeEvent.pageY - touchStart.current.y);
    return deltaX > DRAG_THRESHOLD && deltaX > deltaY;
  }

  function followDrag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    trackRef.current?.measureInWindow((trackX, _trackY, trackWidth) =>
      selectRating(Math.ceil(((pageX - trackX) / trackWidth) * MAX_RATING)),
    );
  }

  // React Native's types omit the keyboard events that react-native-web forwards.
  const keyboardProps = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key in STEP_SIZES) event.preventDefault();
      applyStep(event.key);
    },
  };

  return (
    <View
      ref={trackRef}
      accessible
      tabIndex={0}
      // iOS gives role="slider" no trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={value ? MIN_RATING : 0}
      aria-valuemax={MAX_RATING}
      aria-valuenow={value}
      aria-valuetext={value ? `${value} out of ${MAX_RATING}` : 'Not set'}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName)}
      onStartShouldSetResponderCapture={recordTouchStart}
      onMoveShouldSetResponderCapture={isHorizontalDrag}
      // Returning true keeps Android's scroll view from taking over the drag.
      onResponderGrant={() => true}
      onResponderMove={followDrag}
      onResponderTerminationRequest={() => false}
      style={[styles.track, { backgroundColor: colors.surface }]}
      {...keyboardProps}
    >
      <View
        style={[
          styles.fill,
          { width: `${(value / MAX_RATING) * 100}%`, backgroundColor: toTint(colors.primary) },
        ]}
      />
      {STOPS.map((stop) => (
        <Pressable
          key={stop}
          accessible={false}
          tabIndex={-1}
          onPress={() => selectRating(stop)}
          style={[styles.stop, stop === value && { backgroundColor: colors.primary }]}
        >
          <Text
            variant="strong"
            color={stop === value ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.3}
            selectable={false}
          >
            {stop}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: sizes.input, borderRadius: radii.input },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.input },
  stop: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
