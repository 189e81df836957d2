import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import { ActionButton, SwitchInput } from '../Inputs';
import { ControlCard } from './ControlCard';

/** The `lifted` movement would otherwise fire the motion trigger at the next arming. */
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
          label="Carry level"
          icon="shoe-prints"
          isActive={movement === 'carriedLevel'}
          onClick={() => accelerometer.carryLevel()}
        />
        <ActionButton
          label="Knock"
          icon="hand-fist"
          onClick={() => accelerometer.knockSurface()}
        />
        <ActionButton
          label="Ride"
          icon="bus"
          isActive={movement === 'riding'}
          onClick={() => accelerometer.startRide()}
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
