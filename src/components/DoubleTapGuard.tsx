import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import type { Clock } from '../platform/time';
import { leftToRightStyle } from '../theme/metrics';

/** The longest time from the end of one tap to the start of the second. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  x: number;
  y: number;
  /** The event's timestamp. A busy JavaScript thread handles a touch much later. */
  endTimeMs: number;
  /** In the time base of `Clock.getMonotonicTimeMs`. */
  coverDeadlineMs: number;
  groupId: string | undefined;
}

interface TapTracker {
  startTouch(event: GestureResponderEvent): void;
  /** Returns false for the second tap of a double tap. */
  acceptTap(event?: GestureResponderEvent, groupId?: string): boolean;
  coverLastTap(): void;
}

const TapTrackerContext = createContext<TapTracker | null>(null);

function createTapTracker(
  clock: Clock,
  coverTap: (tap: Tap | null) => void,
): TapTracker {
  let lastTap: Tap | null = null;
  let touchStartMs = -Infinity;

  function isSecondTap(first: Tap, second: Tap): boolean {
    const startTimeMs =
      touchStartMs > first.endTimeMs ? touchStartMs : second.endTimeMs;
    return (
      startTimeMs - first.endTimeMs <= DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP_RADIUS &&
      (second.groupId === undefined || second.groupId !== first.groupId)
    );
  }

  return {
    startTouch(event) {
      touchStartMs = event.timeStamp;
    },
    acceptTap(event, groupId) {
      const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
      // A press from TalkBack or a keyboard has no position.
      if (!event || (x === 0 && y === 0)) {
        return true;
      }
      const tap = {
        x,
        y,
        groupId,
        endTimeMs: event.timeStamp,
        coverDeadlineMs: clock.getMonotonicTimeMs() + DOUBLE_TAP_TIMEOUT_MS,
      };
      if (lastTap && isSecondTap(lastTap, tap)) {
        return false;
      }
      lastTap = tap;
      coverTap(groupId === undefined ? tap : null);
      return true;
    },
    coverLastTap() {
      if (lastTap && clock.getMonotonicTimeMs() < lastTap.coverDeadlineMs) {
        coverTap(lastTap);
      }
    },
  };
}

/**
 * Makes a double tap one tap. A `GuardedPressable` ignores the second tap.
 * Sliders and text fields take their touches natively, so an invisible view
 * also covers the point of the first tap until the timeout.
 */
export function DoubleTapGuard({
  clock,
  children,
}: PropsWithChildren<{ clock: Clock }>): ReactElement {
  const [coveredTap, setCoveredTap] = useState<Tap | null>(null);
  const tracker = useMemo(
    () => createTapTracker(clock, setCoveredTap),
    [clock],
  );

  useEffect(() => {
    if (coveredTap) {
      return clock.startTimer(
        Math.max(0, coveredTap.coverDeadlineMs - clock.getMonotonicTimeMs()),
        () => setCoveredTap(null),
      );
    }
  }, [clock, coveredTap]);

  return (
    <TapTrackerContext value={tracker}>
      {children}
      {coveredTap && (
        <View aria-hidden style={[styles.overlay, leftToRightStyle]}>
          <View
            testID="double-tap-cover"
            collapsable={false}
            style={[
              styles.cover,
              {
                transform: [
                  { translateX: coveredTap.x - DOUBLE_TAP_RADIUS },
                  { translateY: coveredTap.y - DOUBLE_TAP_RADIUS },
                ],
              },
            ]}
          />
        </View>
      )}
    </TapTrackerContext>
  );
}

/**
 * Returns a `tapGroupId`. Taps within one group, such as a keypad, all count
 * however fast they come. The last one is covered when the group unmounts.
 */
export function useTapGroupId(): string {
  const tracker = useContext(TapTrackerContext);
  useLayoutEffect(() => tracker?.coverLastTap, [tracker]);
  return useId();
}

/** The base of every control. */
export function GuardedPressable({
  tapGroupId,
  onPressIn,
  onPress,
  ...pressableProps
}: PressableProps & { tapGroupId?: string }): ReactElement {
  const tracker = useContext(TapTrackerContext);
  return (
    <Pressable
      {...pressableProps}
      onPressIn={event => {
        tracker?.startTouch(event);
        onPressIn?.(event);
      }}
      onPress={event => {
        if (!tracker || tracker.acceptTap(event, tapGroupId)) {
          onPress?.(event);
        }
      }}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  cover: { width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS },
});
