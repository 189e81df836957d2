import type { ReactElement } from 'react';
import type { FakePhone } from '../fakes/FakePhone';
import {
  ActionButton,
  ControlCard,
  formatIdentifier,
  SelectInput,
  SwitchInput,
} from './Inputs';

/** A phone left in the hand would set off the next arming at once. */
const LIFT_DURATION_MS = 4000;

export function HandlingControls({
  phone,
}: {
  phone: FakePhone;
}): ReactElement {
  const { accelerometer, deviceMonitor, proximitySensor } = phone;
  const { movement } = accelerometer;

  function liftPhoneBriefly(): void {
    accelerometer.liftPhone();
    setTimeout(() => {
      if (accelerometer.movement === 'lifted') {
        accelerometer.putPhoneDown();
      }
    }, LIFT_DURATION_MS);
  }

  return (
    <ControlCard title="Handle the phone" isInitiallyOpen>
      <div className="action-row">
        <ActionButton
          label="Lift"
          icon="hand"
          isActive={movement === 'lifted'}
          onClick={liftPhoneBriefly}
        />
        <ActionButton
          label="Walk"
          icon="person-walking"
          isActive={movement === 'walking'}
          onClick={() => accelerometer.startWalking()}
        />
        <ActionButton
          label="Put down"
          icon="arrow-down"
          isActive={movement === 'resting'}
          onClick={() => accelerometer.putPhoneDown()}
        />
      </div>
      <div className="action-row">
        <ActionButton
          label="Lock"
          icon="lock"
          onClick={() => deviceMonitor.lockPhone()}
        />
        <ActionButton
          label="Swipe"
          icon="angles-up"
          onClick={() => deviceMonitor.swipeLockScreen()}
        />
        <ActionButton
          label="Unlock"
          icon="lock-open"
          onClick={() => deviceMonitor.unlockPhone()}
        />
      </div>
      <div className="action-row">
        <ActionButton
          label="Volume down"
          icon="volume-low"
          onClick={() => phone.pressVolumeKey('down')}
        />
        <ActionButton
          label="Volume up"
          icon="volume-high"
          onClick={() => phone.pressVolumeKey('up')}
        />
      </div>
      <SwitchInput
        label="Display on"
        value={deviceMonitor.state.isScreenOn}
        onChange={isOn => deviceMonitor.setScreenOn(isOn)}
      />
      <SwitchInput
        label="In a pocket"
        value={proximitySensor.isCovered}
        onChange={isCovered => proximitySensor.setCovered(isCovered)}
      />
    </ControlCard>
  );
}

export function ConnectionControls({
  phone: { deviceMonitor },
}: {
  phone: FakePhone;
}): ReactElement {
  const { state } = deviceMonitor;
  return (
    <ControlCard title="Connections" isInitiallyOpen>
      <SwitchInput
        label="Plugged in"
        value={state.isPluggedIn}
        onChange={isPluggedIn => deviceMonitor.setPluggedIn(isPluggedIn)}
      />
      {state.isPluggedIn && (
        <ActionButton
          label="Reach the charge limit"
          isActive={deviceMonitor.isChargeLimitReached}
          onClick={() => deviceMonitor.reachChargeLimit()}
        />
      )}
      {(['wired', 'bluetooth'] as const).map(connection => (
        <SwitchInput
          key={connection}
          label={`${formatIdentifier(connection)} earphones`}
          value={state.earphones.some(
            device => device.connection === connection,
          )}
          onChange={isConnected =>
            deviceMonitor.setEarphonesConnected(connection, isConnected)
          }
        />
      ))}
      <SwitchInput
        label="Airplane mode"
        value={state.isAirplaneModeOn}
        onChange={isOn => deviceMonitor.setAirplaneMode(isOn)}
      />
      {state.simSlots.map((slotState, slotIndex) => (
        <SelectInput
          key={slotIndex}
          label={`SIM slot ${slotIndex + 1}`}
          options={['present', 'absent', 'unknown']}
          value={slotState}
          onChange={nextState => deviceMonitor.setSimSlot(slotIndex, nextState)}
        />
      ))}
      <SelectInput
        label="Call"
        options={['idle', 'ringing', 'active']}
        value={state.callState}
        onChange={callState => deviceMonitor.setCallState(callState)}
      />
    </ControlCard>
  );
}
