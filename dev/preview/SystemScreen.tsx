import type { ReactElement } from 'react';
import type { FakePhone } from '../fakes/FakePhone';
import { formatPhoneTime } from './formatPhoneTime';
import { formatIdentifier } from './Inputs';
import { isRequirement, RequirementSwitch } from './RequirementSwitch';
import { AppIcon, ArmWidget, NotificationList } from './SystemSurfaces';

interface SystemScreenProps {
  phone: FakePhone;
}

function LargeClock({ phone }: SystemScreenProps): ReactElement {
  return (
    <div className="large-clock">
      <strong>{formatPhoneTime(phone)}</strong>
      {formatPhoneTime(phone, 'EEEE, MMMM d')}
    </div>
  );
}

function LockScreen({ phone }: SystemScreenProps): ReactElement {
  const { deviceMonitor } = phone;
  return (
    <div className="system-screen wallpaper">
      <LargeClock phone={phone} />
      <NotificationList phone={phone} />
      <button
        className="system-action"
        onClick={() => deviceMonitor.unlockPhone()}
      >
        {deviceMonitor.state.isDeviceLocked
          ? 'Enter the screen lock'
          : 'Swipe to open'}
      </button>
    </div>
  );
}

function Launcher({ phone }: SystemScreenProps): ReactElement {
  return (
    <div className="system-screen wallpaper">
      <LargeClock phone={phone} />
      <ArmWidget phone={phone} />
      <button className="launcher-icon" onClick={() => phone.launchApp()}>
        <AppIcon size={30} />
        StayPut
      </button>
    </div>
  );
}

function SettingsPage({ phone }: SystemScreenProps): ReactElement {
  const page = phone.systemSettings.openedPages.at(-1) ?? 'appInfo';
  return (
    <div className="system-screen settings-page">
      <h2>Android settings</h2>
      {isRequirement(page) ? (
        <RequirementSwitch phone={phone} requirement={page} />
      ) : (
        <p>{formatIdentifier(page)}</p>
      )}
      <button className="system-action" onClick={() => phone.launchApp()}>
        Return to StayPut
      </button>
    </div>
  );
}

/** What Android shows while the app is not in the foreground. */
export function SystemScreen({ phone }: SystemScreenProps): ReactElement {
  const { deviceMonitor, appVisibility } = phone;
  if (!deviceMonitor.state.isScreenOn) {
    return (
      <button
        className="system-screen screen-off"
        onClick={() => deviceMonitor.setScreenOn(true)}
      >
        The screen is off. Tap to wake it.
      </button>
    );
  }
  if (deviceMonitor.state.isKeyguardLocked) {
    return <LockScreen phone={phone} />;
  }
  return appVisibility.topActivity === 'systemSettings' ? (
    <SettingsPage phone={phone} />
  ) : (
    <Launcher phone={phone} />
  );
}
