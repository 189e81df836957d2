import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLanguage } from '../../i18n/LanguageContext';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { OwnerContactCard } from './OwnerContactCard';
import { SirenPauseNotice } from './SirenPauseNotice';

export function StolenPanel(): ReactElement {
  const { t } = useTranslation();
  const { dangerFill } = usePalette();
  const { isShort, isNarrow } = useWindowClass();
  // At the largest size, a translation takes a third line or taller lines.
  const regularVariant =
    useLanguage() === 'en' && !isShort ? 'display' : 'displaySmall';
  const title = t('alarm.stolenTitle');
  useAnnouncement(title);
  return (
    <>
      <View style={[styles.band, { backgroundColor: dangerFill }]}>
        {!isShort && (
          <Icon name="triangle-exclamation" size={48} color="textOnFill" />
        )}
        <AppText
          role="heading"
          variant={isNarrow ? 'headline' : regularVariant}
          color="textOnFill"
          isCentered
        >
          {title}
        </AppText>
      </View>
      <SirenPauseNotice />
      <OwnerContactCard variant="flat" />
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    // Cancels the screen's padding, so that the band reaches its edges.
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
  },
});
