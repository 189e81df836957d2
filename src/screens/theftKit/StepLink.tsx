import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/ServicesContext';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

/** Prints the address, so that the owner can also type it on another device. */
export function StepLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { externalApps, errorLog } = useServices().platform;
  const borderColor = usePalette().border;
  const address = url.replace('https://', '');

  function reportFailure(error: unknown): void {
    errorLog.logError('open recovery link', error);
    showToast(t('theftKit.openFailed', { address }), 'danger');
  }

  return (
    <Touchable
      role="link"
      onPress={() => externalApps.openUrl(url).catch(reportFailure)}
      style={[styles.link, { borderColor }]}
    >
      <AppText
        variant="label"
        color="accentText"
        fontLanguage="en"
        isLeftToRight
        style={styles.address}
      >
        {address}
      </AppText>
      <Icon name="arrow-up-right-from-square" size={12} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
  },
  address: { flexShrink: 1 },
});
