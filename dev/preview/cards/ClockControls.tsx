import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import { formatPhoneTime } from '../formatPhoneTime';
import { ActionButton, bindField, SelectInput, SwitchInput } from '../Inputs';
import { ControlCard } from './ControlCard';

const SKIP_DURATIONS_MS = {
  '30 s': 30_000,
  '5 min': 300_000,
  '1 h': millisecondsInHour,
};

const TIME_ZONES = ['UTC', 'Asia/Kolkata', 'Europe/Berlin', 'America/Chicago'];

export function ClockControls({ phone }: { phone: FakePhone }): ReactElement {
  const { clock, deviceInfo, deviceMonitor } = phone;
  return (
    <ControlCard title={`Clock: ${formatPhoneTime(phone, 'EEE HH:mm:ss')}`}>
      <div className="action-row">
        {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
          <ActionButton
            key={label}
            label={`Wait ${label}`}
            onClick={() => clock.advanceTimeAsync(durationMs)}
          />
        ))}
      </div>
      <div className="action-row">
        <ActionButton
          label="Set 1 h earlier"
          onClick={() =>
            clock.setWallTimeMs(clock.getWallTimeMs() - millisecondsInHour)
          }
        />
        <ActionButton
          label="Set 1 h later"
          onClick={() =>
            clock.setWallTimeMs(clock.getWallTimeMs() + millisecondsInHour)
          }
        />
      </div>
      <SelectInput
        label="Time zone"
        options={TIME_ZONES}
        value={clock.timeZone}
        onChange={timeZone => clock.setTimeZone(timeZone)}
      />
      <SwitchInput
        label="24-hour format"
        {...bindField(deviceInfo, 'is24HourClock')}
      />
      <ActionButton
        label="Set a clock alarm 30 s ahead"
        onClick={() =>
          deviceMonitor.setClockAlarm(clock.getWallTimeMs() + 30_000)
        }
      />
      <SwitchInput
        label="Clock alarm rings"
        value={deviceMonitor.state.isAlarmAudioPlaying}
        onChange={isRinging => deviceMonitor.setClockAlarmRinging(isRinging)}
      />
    </ControlCard>
  );
}
