import type { ReactElement } from 'react';
import type { FakePhone } from '../fakes/FakePhone';
import { formatPhoneTime } from './formatPhoneTime';
import { PreviewIcon } from './PreviewIcon';

/** The status bar and the gesture handle. */
export function SystemBars({ phone }: { phone: FakePhone }): ReactElement {
  const { state } = phone.deviceMonitor;
  const hasSignal =
    state.simSlots.includes('present') && !state.isAirplaneModeOn;
  const isOverColor =
    !phone.appVisibility.isForeground() ||
    phone.alarmService.snapshot?.showsOverLockScreen;
  return (
    <div className="system-bars" data-over-color={isOverColor} aria-hidden>
      <div className="status-bar">
        <span>
          {formatPhoneTime(phone)}
          {phone.alarmService.notification && (
            <PreviewIcon name="shield-halved" />
          )}
          {state.callState !== 'idle' && <PreviewIcon name="phone" />}
        </span>
        <span>
          {phone.deviceMonitor.state.isAlarmMuted && (
            <PreviewIcon name="circle-minus" />
          )}
          {state.earphones.length > 0 && <PreviewIcon name="headphones" />}
          {state.isAirplaneModeOn && <PreviewIcon name="plane" />}
          {hasSignal && <PreviewIcon name="signal" size={11} />}
          {state.isPluggedIn && <PreviewIcon name="bolt" size={11} />}
          <PreviewIcon name="battery-three-quarters" size={15} />
        </span>
      </div>
      <div className="gesture-handle" />
    </div>
  );
}
