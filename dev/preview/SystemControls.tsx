import type { ReactElement } from 'react';
import type { FakePhone } from '../fakes/FakePhone';
import { formatPhoneTime } from './formatPhoneTime';
import {
  ActionButton,
  bindField,
  ControlCard,
  formatIdentifier,
  SelectInput,
  SwitchInput,
} from './Inputs';
import { isRequirement, RequirementSwitch } from './RequirementSwitch';

const HOUR_MS = 3_600_000;
const SKIP_DURATIONS_MS = { '30 s': 30_000, '5 min': 300_000, '1 h': HOUR_MS };
const TIME_ZONES = ['UTC', 'Asia/Kolkata', 'Europe/Berlin', 'America/Chicago'];
const MANUFACTURERS = [
  'Google',
  'samsung',
  'Xiaomi',
  'OnePlus',
  'OPPO',
  'realme',
  'vivo',
  'motorola',
];

interface ControlsProps {
  phone: FakePhone;
}

export function ProcessControls({
  phone,
  onReset,
}: ControlsProps & { onReset(): void }): ReactElement {
  return (
    <ControlCard title="App and system" isInitiallyOpen>
      <div className="action-row">
        <ActionButton label="Open app" onClick={() => phone.launchApp()} />
        <ActionButton label="Home key" onClick={() => phone.leaveApp()} />
        <ActionButton
          label="Back key"
          onClick={() => phone.backButton.pressBack()}
        />
      </div>
      <div className="action-grid">
        <ActionButton
          label="Clear Recents"
          onClick={() => phone.swipeFromRecents()}
        />
        <ActionButton label="Update app" onClick={() => phone.updateApp()} />
        <ActionButton
          label="Kill process"
          onClick={() => phone.terminateProcess()}
        />
        <ActionButton
          label="Restart service"
          onClick={() => phone.restartService()}
        />
        <ActionButton label="Reboot" onClick={() => phone.rebootPhone()} />
        <ActionButton label="Factory reset" onClick={onReset} />
      </div>
    </ControlCard>
  );
}

export function ClockControls({ phone }: ControlsProps): ReactElement {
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
          onClick={() => clock.setWallTimeMs(clock.getWallTimeMs() - HOUR_MS)}
        />
        <ActionButton
          label="Set 1 h later"
          onClick={() => clock.setWallTimeMs(clock.getWallTimeMs() + HOUR_MS)}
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

export function PermissionControls({ phone }: ControlsProps): ReactElement {
  const { status, promptResults } = phone.systemSettings;
  return (
    <ControlCard title="Permissions">
      {Object.keys(status)
        .filter(isRequirement)
        .map(requirement => (
          <RequirementSwitch
            key={requirement}
            phone={phone}
            requirement={requirement}
          />
        ))}
      {(['notifications', 'camera', 'phoneCalls'] as const).map(permission => (
        <SelectInput
          key={permission}
          label={`${formatIdentifier(permission)} prompt`}
          options={['granted', 'denied', 'blocked']}
          {...bindField(promptResults, permission)}
        />
      ))}
    </ControlCard>
  );
}

export function BillingControls({
  phone: { billing },
}: ControlsProps): ReactElement {
  return (
    <ControlCard title="Play Store">
      <SelectInput
        label="Billing result"
        options={['succeed', 'cancel', 'pending', 'fail', 'hang']}
        {...bindField(billing, 'behavior')}
      />
      <div className="action-grid">
        <ActionButton
          label="Finish payment"
          onClick={() => billing.completePendingPurchase()}
        />
        <ActionButton
          label="Finish hung calls"
          onClick={() => billing.finishHungCalls()}
        />
        <ActionButton
          label="Bought earlier"
          onClick={() => billing.addEarlierPurchase()}
        />
        <ActionButton label="Refund" onClick={() => billing.refundPurchase()} />
      </div>
    </ControlCard>
  );
}

export function ModelControls({ phone }: ControlsProps): ReactElement {
  return (
    <ControlCard title="Phone model">
      <SelectInput
        label="Manufacturer"
        options={MANUFACTURERS}
        {...bindField(phone.deviceInfo, 'manufacturer')}
      />
      <SelectInput
        label="Region"
        options={['IN', 'US', 'DE', 'BR', 'EG', 'ID']}
        {...bindField(phone.deviceInfo, 'regionCode')}
      />
      <SelectInput
        label="Proximity sensor"
        options={['working', 'stuckFar', 'absent']}
        {...bindField(phone.proximitySensor, 'hardware')}
      />
      <SwitchInput
        label="Fingerprint enrolled"
        {...bindField(phone.biometrics, 'isEnrolled')}
      />
    </ControlCard>
  );
}
