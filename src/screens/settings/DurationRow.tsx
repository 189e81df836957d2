import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { SliderRow } from '../../components/SliderRow';
import { spacing } from '../../theme/metrics';
import { ProLockedRow } from '../pro/ProLockedRow';
import { ExpandableRow } from './ExpandableRow';

interface DurationRowProps {
  icon: IconName;
  title: string;
  hint: string;
  range: { minimum: number; maximum: number };
  seconds: number;
  isProLocked?: boolean;
  onChange(seconds: number): void;
}

/** The slider starts collapsed, so that scrolling past it cannot change the value. */
export function DurationRow({
  icon,
  title,
  hint,
  range,
  seconds,
  isProLocked = false,
  onChange,
}: DurationRowProps): ReactElement {
  const { t } = useTranslation();
  const subtitle =
    seconds === 0 ? t('common.off') : t('common.seconds', { count: seconds });
  if (isProLocked) {
    return <ProLockedRow icon={icon} title={title} subtitle={subtitle} />;
  }
  return (
    <ExpandableRow icon={icon} title={title} subtitle={subtitle}>
      <SliderRow
        label={title}
        minimumValue={range.minimum}
        maximumValue={range.maximum}
        value={seconds}
        onChange={onChange}
      />
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {hint}
      </AppText>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
