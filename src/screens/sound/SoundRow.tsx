import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { RowContentProps } from '../../components/ListRow';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { DEFAULT_ALARM_SETTINGS } from '../../store/schemas/settings';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { ProLockedRow } from '../pro/ProLockedRow';
import type { SoundSelectionChanges } from './customSound';
import { PreviewButton, type PreviewButtonProps } from './PreviewButton';

interface SoundRowProps
  extends
    PreviewButtonProps,
    Pick<RowContentProps, 'subtitle' | 'subtitleColor'> {
  /** What choosing this sound saves. */
  selectionChanges: SoundSelectionChanges;
}

/** Choosing a sound is silent; only its preview button plays it, with or without Pro. */
export function SoundRow({
  selectionChanges,
  name,
  source,
  preview,
  ...subtitleProps
}: SoundRowProps): ReactElement {
  const { rowBackground } = usePalette();
  const saveSettings = useSaveRecord('settings');
  const { soundId } = selectionChanges;
  const isChosen = useEffectiveSettings().soundId === soundId;
  const isLocked =
    !useRecord('entitlement').pro && soundId !== DEFAULT_ALARM_SETTINGS.soundId;
  return (
    <View style={[styles.row, { backgroundColor: rowBackground }]}>
      <PreviewButton name={name} source={source} preview={preview} />
      <View style={styles.choice}>
        {isLocked ? (
          <ProLockedRow {...subtitleProps} title={name} />
        ) : (
          <ChoiceRow
            {...subtitleProps}
            title={name}
            role="radio"
            isChecked={isChosen}
            onPress={() => {
              // Without Pro the siren shows as chosen, and saving it would erase the stored choice.
              if (!isChosen) {
                saveSettings(selectionChanges);
              }
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
    borderRadius: radii.row,
  },
  choice: { flex: 1 },
});
