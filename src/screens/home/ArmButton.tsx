import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';

const BUTTON_SIZE = 148;
const MAX_BUTTON_SIZE = 240;
const RING_MARGIN = 16;
const MAX_LARGE_LABEL_LENGTH = 9;

export function ArmButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { accentFill } = usePalette();
  const { wordWidthScale } = useWindowClass();
  const label = t('home.arm');
  const size = Math.min(BUTTON_SIZE * wordWidthScale, MAX_BUTTON_SIZE);
  return (
    <ProgressRing size={size + 2 * RING_MARGIN} progress={0}>
      <Touchable
        onPress={onPress}
        style={[
          styles.button,
          { width: size, height: size, backgroundColor: accentFill },
        ]}
      >
        <Icon
          name="power-off"
          size={Math.round(size * 0.29)}
          color="textOnFill"
        />
        <AppText
          variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'button' : 'title'}
          color="textOnFill"
          isCentered
        >
          {label}
        </AppText>
      </Touchable>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
  },
});
