import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';

/** Every layer is drawn in these coordinates. */
export const VIEW_BOX = { width: 328, height: 220 };
const GROUND_CENTER = { cx: 164, cy: 146 };
export const BADGE = { cx: GROUND_CENTER.cx, cy: 54, r: 40 };

const ELLIPSES = [
  { rx: 158, ry: 70, strokeOpacity: 0.18 },
  { rx: 129, ry: 57, strokeOpacity: 0.45 },
  { rx: 100, ry: 44, strokeOpacity: 1 },
];
const PHONE = { x: -31, y: -58, width: 62, height: 116, rx: 12 };
const PHONE_THICKNESS = 7;
const SCREEN_CENTER = { cx: GROUND_CENTER.cx, cy: GROUND_CENTER.cy - 4 };
const STROKE = { strokeWidth: 2, strokeLinecap: 'round' } as const;
const DASHES = [3, 6];

interface ToneProps {
  tone: Tone;
}

/** Lays `PHONE` flat, with its center at `centerY`. */
function getFlatTransform(centerY: number): string {
  return `matrix(.9 .36 -.9 .44 ${GROUND_CENTER.cx} ${centerY})`;
}

export function GroundEllipses({
  tone,
  isDashed,
}: ToneProps & { isDashed: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <G {...STROKE} stroke={palette[`${tone}Text`]}>
      {ELLIPSES.map((ellipse, index) => (
        <Ellipse
          key={ellipse.rx}
          {...GROUND_CENTER}
          {...ellipse}
          fill={index === ELLIPSES.length - 1 ? palette[`${tone}Tint`] : 'none'}
          strokeDasharray={isDashed ? DASHES : undefined}
        />
      ))}
    </G>
  );
}

function PhoneFace({ transform }: { transform: string }): ReactElement {
  const { deviceScreen, deviceOutline } = usePalette();
  return (
    <G {...STROKE} transform={transform} stroke={deviceOutline}>
      <Rect {...PHONE} fill={deviceScreen} />
      <Circle cy={-47} r={1.5} fill={deviceOutline} />
      <Line x1={-11} x2={11} y1={48} y2={48} strokeWidth={3} />
    </G>
  );
}

export function FlatPhone(): ReactElement {
  const { deviceSide } = usePalette();
  return (
    <>
      <Rect
        {...PHONE}
        transform={getFlatTransform(SCREEN_CENTER.cy + PHONE_THICKNESS)}
        fill={deviceSide}
      />
      <PhoneFace transform={getFlatTransform(SCREEN_CENTER.cy)} />
    </>
  );
}

export function PhoneShadow(): ReactElement {
  return (
    <Rect
      {...PHONE}
      transform={getFlatTransform(GROUND_CENTER.cy)}
      fill={usePalette().deviceShadow}
    />
  );
}

export function UprightPhone(): ReactElement {
  return <PhoneFace transform={`translate(${GROUND_CENTER.cx} 100)`} />;
}

export function Pocket({ tone }: ToneProps): ReactElement {
  const palette = usePalette();
  return (
    <G {...STROKE} stroke={palette[`${tone}Text`]} strokeLinejoin="round">
      <Path
        d="M114 84H214L210 152Q209 158 204 161L169 177Q164 179 159 177L124 161Q119 158 118 152Z"
        fill={palette.cardBackground}
      />
      <Path
        d="M123 94H205L202 152L164 169L126 152Z"
        fill="none"
        strokeWidth={1.5}
        strokeOpacity={0.6}
        strokeDasharray={[3, 5]}
      />
    </G>
  );
}

/** The disc behind the icon, and its line to the screen of `FlatPhone`. */
export function Badge({ tone }: ToneProps): ReactElement {
  const palette = usePalette();
  const color = palette[`${tone}Text`];
  return (
    <>
      <Ellipse {...SCREEN_CENTER} rx={20} ry={9} fill={color} opacity={0.25} />
      <Ellipse {...SCREEN_CENTER} rx={9} ry={4} fill={color} />
      <G {...STROKE} stroke={color}>
        <Line
          x1={BADGE.cx}
          x2={BADGE.cx}
          y1={BADGE.cy + BADGE.r}
          y2={SCREEN_CENTER.cy}
          strokeDasharray={[3, 5]}
        />
        <Circle {...BADGE} fill={palette[`${tone}Tint`]} />
      </G>
    </>
  );
}
