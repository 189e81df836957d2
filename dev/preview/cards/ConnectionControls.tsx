import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import {
  ActionButton,
  formatIdentifier,
  SelectInput,
  SwitchInput,
} from '../Inputs';
import { ControlCard } from './ControlCard';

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
        label="Bluetooth watch"
        value={state.callDeviceIds.length > 0}
        onChange={isConnected => deviceMonitor.setWatchConnected(isConnected)}
      />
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
        options={['idle', 'ringing', 'active', 'communication']}
        value={state.callState}
        onChange={callState => deviceMonitor.setCallState(callState)}
      />
      <ActionButton
        label="Silenced call"
        onClick={() => deviceMonitor.receiveSilencedCall()}
      />
    </ControlCard>
  );
}
