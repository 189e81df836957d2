import type { ReactElement } from 'react';
import { LANGUAGE_CODES } from '../../../src/types/languages';
import type { FakePhone } from '../../fakes/FakePhone';
import { bindField, SelectInput, SwitchInput } from '../Inputs';
import { ControlCard } from './ControlCard';

const CALL_BEHAVIORS = ['succeed', 'fail', 'hang'] as const;

export function FaultControls({ phone }: { phone: FakePhone }): ReactElement {
  const { mediaPicker, soundPlayer, speech } = phone;
  const behaviorBindings = {
    'Fingerprint prompt': bindField(phone.biometrics, 'behavior'),
    'Front camera': bindField(phone.frontCamera, 'behavior'),
    'Torch hardware': bindField(phone.torch, 'behavior'),
    'Speech engine': bindField(speech, 'behavior'),
    'Custom sound': bindField(soundPlayer.behaviors, 'custom'),
    'Sharing and links': bindField(phone.externalApps, 'behavior'),
  };
  return (
    <ControlCard title="Faults">
      {Object.entries(behaviorBindings).map(([label, binding]) => (
        <SelectInput
          key={label}
          label={label}
          options={CALL_BEHAVIORS}
          {...binding}
        />
      ))}
      <SelectInput
        label="Pickers"
        options={[...CALL_BEHAVIORS, 'cancel']}
        {...bindField(mediaPicker, 'behavior')}
      />
      <SelectInput
        label="Picked sound file"
        options={['valid', 'oversized', 'corrupt']}
        {...bindField(mediaPicker, 'soundFile')}
      />
      <SelectInput
        label="Sensor stall"
        options={[
          'none',
          'untilNextSubscription',
          'permanent',
          'constantTimestamp',
        ]}
        {...bindField(phone.accelerometer, 'stall')}
      />
      <SwitchInput
        label="No offline voice"
        value={speech.languagesWithoutVoice.length > 0}
        onChange={isMissing => {
          speech.languagesWithoutVoice = isMissing ? [...LANGUAGE_CODES] : [];
        }}
      />
      <SwitchInput
        label="Disk is full"
        {...bindField(phone.fileStorage, 'isDiskFull')}
      />
      <SwitchInput
        label="Storage writes fail"
        {...bindField(phone.storage, 'failsWrites')}
      />
      <SwitchInput
        label="Service start is refused"
        {...bindField(phone.alarmService, 'refusesStart')}
      />
    </ControlCard>
  );
}
