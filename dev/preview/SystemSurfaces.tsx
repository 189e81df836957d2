import type { ReactElement } from 'react';
import type { FakePhone } from '../fakes/FakePhone';
import { PreviewIcon } from './PreviewIcon';

export function NotificationList({
  phone,
}: {
  phone: FakePhone;
}): ReactElement {
  const notifications = [
    phone.alarmService.notification,
    phone.failureNotifier.notification,
  ].filter(notification => notification !== null);
  return (
    <div className="notification-list">
      {notifications.map(({ title, body }) => (
        <button
          key={title}
          className="surface"
          dir="auto"
          onClick={() => phone.launchApp()}
        >
          <AppIcon />
          <span>
            <strong>{title}</strong>
            {body}
          </span>
        </button>
      ))}
    </div>
  );
}

export function ArmWidget({ phone }: { phone: FakePhone }): ReactElement {
  const text = phone.alarmService.displayedSnapshot?.text;
  return (
    <button
      className="surface"
      aria-label="Widget"
      onClick={() => phone.tapWidget()}
    >
      <AppIcon />
      <span>
        <strong>{text?.statusLabel ?? 'StayPut'}</strong>
        {text?.widgetHint}
      </span>
    </button>
  );
}

export function ArmTile({ phone }: { phone: FakePhone }): ReactElement {
  const snapshot = phone.alarmService.displayedSnapshot;
  return (
    <button
      className="surface tile"
      aria-label="Tile"
      data-active={
        snapshot?.protectionStatus === 'protected' ||
        snapshot?.protectionStatus === 'degraded'
      }
      onClick={() => phone.tapTile()}
    >
      <PreviewIcon name="shield-halved" size={18} />
      <span>
        <strong>StayPut</strong>
        {snapshot?.text.tileSubtitle}
      </span>
    </button>
  );
}

export function AppIcon({ size = 18 }: { size?: number }): ReactElement {
  return (
    <span className="app-icon" style={{ width: 2 * size, height: 2 * size }}>
      <PreviewIcon name="shield-halved" size={size} />
    </span>
  );
}
