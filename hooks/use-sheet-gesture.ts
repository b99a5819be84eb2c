import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from 'react-native';

import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;

interface SheetGesture {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

function animateToOpenPosition(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: DURATIONS_MS.normal,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged down. */
export function useSheetGesture(onDismiss: () => void): SheetGesture {
  const { isMotionReduced } = useTheme();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => animateToOpenPosition(translateY), [translateY]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > SPACING.sm,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => animateToOpenPosition(translateY),
        onPanResponderRelease: (_, { dy }) => {
          // An unsaved form can refuse to close, so the sheet always returns.
          animateToOpenPosition(translateY);
          if (dy > DISMISS_DISTANCE) {
            onDismiss();
          }
        },
      }),
    [onDismiss, translateY],
  );

  return { translateY, panHandlers };
}
