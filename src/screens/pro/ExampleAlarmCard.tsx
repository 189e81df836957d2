import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { AlarmSummaryCard } from '../../components/AlarmSummaryCard';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { darkPalette } from '../../theme/palettes';

/** A hooded figure. Like a photo, it has the same colors in both themes. */
function IntruderPortrait(): ReactElement {
  const { border, cardBackground, controlOff, textSecondary } = darkPalette;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 56 56">
      <Rect width={56} height={56} fill={controlOff} />
      <Path
        d="M3 56c0-9 5-13 12-15-2-3-3-7-3-12C12 17 19 7 28 7s16 10 16 22c0 5-1 9-3 12 7 2 12 6 12 15z"
        fill={border}
      />
      <Ellipse cx={28} cy={28} rx={12} ry={15} fill={cardBackground} />
      <Path
        d="M18.5 26c3-5 16-5 19 0 1 9-4 15-9.5 15s-10.5-6-9.5-15z"
        fill={textSecondary}
      />
      <Circle cx={24} cy={29} r={1.4} fill={cardBackground} />
      <Circle cx={32} cy={29} r={1.4} fill={cardBackground} />
      <Path
        d="M26 35.5h4"
        stroke={cardBackground}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d="M23 46v6M33 46v5"
        stroke={textSecondary}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** What Home shows after an alarm with an intruder photo. */
export function ExampleAlarmCard(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useDateFormatter();
  return (
    <AlarmSummaryCard
      variant="inset"
      caption={t('pro.example.caption')}
      title={t('pro.example.title')}
      detailLines={[
        t('pro.example.detail', { time: formatTimeOfDay('10:42') }),
        t('pin.wrongCount', { count: 2 }),
      ]}
      thumbnail={<IntruderPortrait />}
    />
  );
}
