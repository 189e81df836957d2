import type { ReactElement } from 'react';
import type { IconName } from '../../../src/components/Icon';
import type { FakePhone } from '../../fakes/FakePhone';
import { MAX_VOLUME_INDEX } from '../../fakes/FakeVolumeLock';
import { formatIdentifier } from '../Inputs';
import { PhoneSpeaker } from '../PhoneSpeaker';
import { PreviewIcon } from '../PreviewIcon';
import { ControlCard } from './ControlCard';

interface OutputProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  /** Replaces "On" and "Off". */
  text?: string;
}

function Output({ label, icon, isActive, text }: OutputProps): ReactElement {
  return (
    <div className="output" data-active={isActive}>
      <PreviewIcon name={icon} size={14} />
      <span>
        {label}
        <output aria-label={label} aria-live="off">
          {text ?? (isActive ? 'On' : 'Off')}
        </output>
      </span>
    </div>
  );
}

function describeSound(phone: FakePhone): string {
  const source = phone.soundPlayer.audibleSound?.source;
  if (!source) {
    return phone.isSirenAudible ? 'Siren' : 'Silent';
  }
  return source.kind === 'bundled'
    ? formatIdentifier(source.soundId.replace('_', ' '))
    : 'Custom';
}

export function LiveOutputs({ phone }: { phone: FakePhone }): ReactElement {
  const { alarmService, volumeLock } = phone;
  const route = phone.soundPlayer.audibleSound?.route;
  return (
    <ControlCard title="Outputs" isInitiallyOpen>
      <div className="action-grid">
        <Output
          label="Sound"
          icon="bullhorn"
          isActive={phone.isSirenAudible}
          text={describeSound(phone)}
        />
        <Output
          label="Volume"
          icon="volume-high"
          isActive={volumeLock.isLocked}
          text={`${volumeLock.volumeIndex} of ${MAX_VOLUME_INDEX}`}
        />
        <Output
          label="Route"
          icon="route"
          isActive={route !== undefined}
          text={formatIdentifier(route ?? 'none')}
        />
        <Output
          label="Speech"
          icon="comment"
          isActive={phone.speech.currentUtterance !== null}
        />
        <Output label="Torch" icon="bolt" isActive={phone.torch.isOn} />
        <Output
          label="Vibration"
          icon="wave-square"
          isActive={phone.vibrator.isVibrating}
        />
        <Output
          label="Brightness"
          icon="sun"
          isActive={phone.isFullBrightness}
          text={phone.isFullBrightness ? 'Full' : 'Normal'}
        />
        <Output
          label="Sensors"
          icon="compass"
          isActive={
            phone.accelerometer.listeners.size +
              phone.proximitySensor.listeners.size >
            0
          }
        />
        <Output
          label="Service"
          icon="gears"
          isActive={alarmService.isRunning}
        />
        <Output
          label="Wake lock"
          icon="microchip"
          isActive={alarmService.holdsWakeLock}
        />
      </div>
      <PhoneSpeaker phone={phone} />
    </ControlCard>
  );
}
