import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FreeSpace } from '../../components/FreeSpace';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLanguage } from '../../i18n/LanguageContext';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';

/** A red band across the top of a screen, whose title can be read across a room. */
export function AlarmBand({ title }: { title: string }): ReactElement {
  const { dangerFill } = usePalette();
  // The title already fills the width, so the font scale neither enlarges nor reduces it.
  const { isShort, isNarrow } = useWindowClass({ fontScale: 1 });
  // At the largest size, a translation takes a third line or taller lines.
  const regularVariant =
    useLanguage() === 'en' && !isShort ? 'display' : 'displaySmall';
  useAnnouncement(title);
  return (
    <View style={[styles.band, { backgroundColor: dangerFill }]}>
      <FreeSpace minContentHeight={36} maxHeight={64}>
        {({ height }) => (
          <Icon
            name="triangle-exclamation"
            size={height - spacing.sm}
            color="textOnFill"
          />
        )}
      </FreeSpace>
      <AppText
        role="heading"
        variant={isNarrow ? 'headline' : regularVariant}
        color="textOnFill"
        allowFontScaling={false}
        isCentered
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    // Cancels the screen's padding, so that the band reaches its edges.
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
  },
});
