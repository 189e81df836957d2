import { useEffect, useRef, useState, type ReactElement } from 'react';
import { DEFAULT_SOUND_SOURCE } from '../../src/alarm/outputs/siren';
import type { BundledSoundId } from '../../src/types/sounds';
import type { FakePhone } from '../fakes/FakePhone';
import type { Utterance } from '../fakes/FakeSpeech';
import { MAX_VOLUME_INDEX } from '../fakes/FakeVolumeLock';
import { SwitchInput } from './Inputs';

const SOUND_URLS = import.meta.glob<string>('./*.wav', {
  base: '../../android/app/src/main/res/raw',
  eager: true,
  import: 'default',
});
/** The sounds are near full scale, which is too loud for headphones. */
const PREVIEW_GAIN = 0.2;
/** The fake pickers return no real audio. */
const CUSTOM_SOUND_SUBSTITUTE: BundledSoundId = 'laser';

function LoopingSound({
  soundId,
  volume,
}: {
  soundId: BundledSoundId;
  volume: number;
}): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    audioRef.current!.volume = volume;
  }, [volume]);

  // After a reload, a browser refuses to play until the next click.
  useEffect(() => {
    function startPlayback(): void {
      audioRef.current?.play().then(
        () => setIsBlocked(false),
        () => setIsBlocked(true),
      );
    }
    startPlayback();
    window.addEventListener('click', startPlayback, true);
    return () => window.removeEventListener('click', startPlayback, true);
  }, []);

  return (
    <>
      <audio ref={audioRef} src={SOUND_URLS[`./${soundId}.wav`]} loop />
      {isBlocked && <p className="log-entry">Click anywhere to allow sound.</p>}
    </>
  );
}

function useSpeechSynthesis(utterance: Utterance | null): void {
  useEffect(() => {
    if (!utterance) {
      return undefined;
    }
    const request = new SpeechSynthesisUtterance(utterance.text);
    request.lang = utterance.language;
    speechSynthesis.speak(request);
    return () => speechSynthesis.cancel();
  }, [utterance]);
}

/** Plays the fake phone's sound and speech through the browser. */
export function PhoneSpeaker({ phone }: { phone: FakePhone }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(true);
  // The siren before the first unlock does not go through the sound player.
  const { source, volume } = phone.soundPlayer.audibleSound ?? {
    source: DEFAULT_SOUND_SOURCE,
    volume: 1,
  };
  const soundId =
    source.kind === 'bundled' ? source.soundId : CUSTOM_SOUND_SUBSTITUTE;
  const streamVolume = phone.volumeLock.volumeIndex / MAX_VOLUME_INDEX;
  useSpeechSynthesis(isEnabled ? phone.speech.currentUtterance : null);
  return (
    <>
      <SwitchInput
        label="Play on this computer"
        value={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled && phone.isSirenAudible && (
        <LoopingSound
          key={soundId}
          soundId={soundId}
          volume={PREVIEW_GAIN * streamVolume * volume}
        />
      )}
    </>
  );
}
