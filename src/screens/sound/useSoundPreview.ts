import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { showToast } from '../../components/Toast';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { SoundSource } from '../../platform/audio';
import { useServices } from '../../services/ServicesContext';

/** One loop of the longest bundled sound. */
export const PREVIEW_DURATION_MS = 4000;
/** 20 dB below the alarm stream's volume. */
export const PREVIEW_VOLUME = 0.1;

export interface SoundPreview {
  isPlaying(source: SoundSource): boolean;
  togglePreview(source: SoundSource): void;
}

/** Plays one sound at a time, briefly, and only while the calling screen is visible. */
export function useSoundPreview(): SoundPreview {
  const { t } = useTranslation();
  const { clock, errorLog, soundPlayer } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const [playingSource, setPlayingSource] = useState<SoundSource | null>(null);
  if (!isVisible && playingSource !== null) {
    setPlayingSource(null);
  }

  useEffect(() => {
    if (playingSource === null) {
      return;
    }
    const playback = soundPlayer.playLoop(playingSource, {
      route: 'systemDefault',
      volume: PREVIEW_VOLUME,
      onError(error) {
        errorLog.logError('preview sound', error);
        showToast(t('sound.cannotPlay'), 'danger');
        setPlayingSource(null);
      },
    });
    const cancelTimer = clock.startTimer(PREVIEW_DURATION_MS, () =>
      setPlayingSource(null),
    );
    return () => {
      cancelTimer();
      playback.stop();
    };
  }, [clock, errorLog, playingSource, soundPlayer, t]);

  const isPlaying = (source: SoundSource): boolean =>
    shallow(playingSource, source);
  return {
    isPlaying,
    togglePreview: source =>
      setPlayingSource(isPlaying(source) ? null : source),
  };
}
