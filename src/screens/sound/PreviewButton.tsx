import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { SoundSource } from '../../platform/audio';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { SoundPreview } from './useSoundPreview';

export interface PreviewButtonProps {
  name: string;
  source: SoundSource;
  preview: SoundPreview;
}

export function PreviewButton({
  name,
  source,
  preview,
}: PreviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const { accentFill, accentTint } = usePalette();
  const isPlaying = preview.isPlaying(source);
  const backgroundColor = isPlaying ? accentFill : accentTint;
  return (
    <Touchable
      aria-label={t(isPlaying ? 'sound.stop' : 'sound.play', { name })}
      onPress={() => preview.togglePreview(source)}
      style={styles.button}
    >
      <View style={[styles.disc, { backgroundColor, borderColor: accentFill }]}>
        <Icon
          name={isPlaying ? 'stop' : 'play'}
          size={13}
          color={isPlaying ? 'textOnFill' : 'accentText'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: spacing.xs,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
