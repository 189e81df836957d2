import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import { ActionButton, bindField, SwitchInput } from '../Inputs';
import { ControlCard } from './ControlCard';

export function ProcessControls({
  phone,
  onReset,
}: {
  phone: FakePhone;
  onReset(): void;
}): ReactElement {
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
        <ActionButton
          label="Freeze 1 hour"
          onClick={() => phone.freezeProcess(millisecondsInHour)}
        />
        <ActionButton
          label="Face unlock"
          onClick={() => phone.deviceMonitor.recognizeFace()}
        />
        <ActionButton label="Reboot" onClick={() => phone.rebootPhone()} />
        <ActionButton label="Factory reset" onClick={onReset} />
      </div>
      <SwitchInput
        label="Extend Unlock"
        {...bindField(phone.deviceMonitor, 'isExtendUnlockActive')}
      />
    </ControlCard>
  );
}
