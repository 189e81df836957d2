import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type { Tone } from '../theme/palettes';
import { useWindowClass } from '../theme/useWindowClass';
import { FreeSpace } from './FreeSpace';
import { Icon, type IconName } from './Icon';
import {
  Badge,
  BADGE,
  FlatPhone,
  GroundEllipses,
  PhoneShadow,
  Pocket,
  UprightPhone,
  VIEW_BOX,
} from './PhoneIllustrationLayers';

type PhonePose = 'resting' | 'lifted' | 'pocket';

const MAX_HEIGHT = 250;
const MIN_VISIBLE_HEIGHT = 88;
const TALL_WINDOW_MIN_HEIGHT = 150;
const SPREAD_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

/** In view box units. `liftHeight` is the phone's offset before it settles. */
const POSES = {
  resting: { liftHeight: 0, iconCenterY: BADGE.cy, iconSize: 38 },
  lifted: { liftHeight: 52, iconCenterY: 22, iconSize: 28 },
  pocket: { liftHeight: 30, iconCenterY: 127, iconSize: 32 },
};

interface DrawingProps {
  tone?: Tone;
  /** In the badge of a resting phone, above a lifted one, or on the pocket. */
  icon?: IconName;
  pose?: PhonePose;
  /** Makes the dashed ellipses solid, and spreads them once. */
  isProtecting?: boolean;
  /** The time in which the phone settles on the ground or in the pocket. */
  settleDurationMs?: number;
}

function Drawing({
  tone = 'accent',
  pose = 'resting',
  icon = pose === 'lifted' ? 'arrow-down' : undefined,
  isProtecting = false,
  settleDurationMs,
  scale,
}: DrawingProps & { scale: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { liftHeight, iconCenterY, iconSize } = POSES[pose];
  const size = {
    width: VIEW_BOX.width * scale,
    height: VIEW_BOX.height * scale,
  };
  const isSettling = settleDurationMs !== undefined;
  const isLifted = pose === 'lifted' || isSettling;
  const liftProgress = useSharedValue(isLifted ? 1 : 0);
  const spreadProgress = useSharedValue(isProtecting ? 0 : 1);
  const phoneStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -liftHeight * scale * liftProgress.value }],
  }));
  const groundStyle = useAnimatedStyle(() => ({
    opacity: spreadProgress.value,
    transform: [{ scale: 0.6 + 0.4 * spreadProgress.value }],
  }));

  useEffect(() => {
    liftProgress.set(
      isSettling && !isMotionReduced
        ? withTiming(0, { duration: settleDurationMs, easing: Easing.linear })
        : Number(isLifted),
    );
  }, [isLifted, isMotionReduced, isSettling, liftProgress, settleDurationMs]);

  useEffect(() => {
    if (isProtecting) {
      spreadProgress.set(0);
      spreadProgress.set(withTiming(1, SPREAD_TIMING));
    }
  }, [isProtecting, spreadProgress]);

  function renderSvg(shapes: ReactNode): ReactElement {
    return (
      <Svg {...size} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        {shapes}
      </Svg>
    );
  }

  return (
    <View style={size}>
      <Animated.View style={[styles.layer, styles.ground, groundStyle]}>
        {renderSvg(<GroundEllipses tone={tone} isDashed={!isProtecting} />)}
      </Animated.View>
      {pose === 'lifted' && (
        <View style={styles.layer}>{renderSvg(<PhoneShadow />)}</View>
      )}
      <Animated.View style={[styles.layer, phoneStyle]}>
        {renderSvg(pose === 'pocket' ? <UprightPhone /> : <FlatPhone />)}
      </Animated.View>
      <View style={styles.layer}>
        {pose === 'pocket' && renderSvg(<Pocket tone={tone} />)}
        {pose === 'resting' && icon && renderSvg(<Badge tone={tone} />)}
      </View>
      {icon && (
        <View style={[styles.centered, { height: 2 * iconCenterY * scale }]}>
          <Icon name={icon} size={iconSize * scale} color={`${tone}Text`} />
        </View>
      )}
    </View>
  );
}

interface PhoneIllustrationProps extends DrawingProps {
  /** The height that it keeps when the screen scrolls. In a short window the default is 0. */
  minHeight?: number;
}

/**
 * The app's signature: a phone inside three ellipses. As a child of a `Screen`
 * or a `Hero` it takes the height that the text leaves, and is not drawn when
 * that is too little.
 */
export function PhoneIllustration({
  minHeight,
  ...drawingProps
}: PhoneIllustrationProps): ReactElement {
  const { isShort } = useWindowClass();
  return (
    <FreeSpace
      minHeight={minHeight ?? (isShort ? 0 : TALL_WINDOW_MIN_HEIGHT)}
      maxHeight={MAX_HEIGHT}
      minContentHeight={MIN_VISIBLE_HEIGHT}
    >
      {({ width, height }) => (
        <Drawing
          {...drawingProps}
          scale={Math.min(width / VIEW_BOX.width, height / VIEW_BOX.height)}
        />
      )}
    </FreeSpace>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  ground: { transformOrigin: '50% 66%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
