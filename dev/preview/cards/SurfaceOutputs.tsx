import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import { ArmTile, ArmWidget, NotificationList } from '../SystemSurfaces';
import { ControlCard } from './ControlCard';

export function SurfaceOutputs({ phone }: { phone: FakePhone }): ReactElement {
  return (
    <ControlCard title="Notification, widget and tile" isInitiallyOpen>
      <NotificationList phone={phone} />
      <ArmWidget phone={phone} />
      <ArmTile phone={phone} />
    </ControlCard>
  );
}
