import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import { ActionButton, bindField, SelectInput } from '../Inputs';
import { ControlCard } from './ControlCard';

export function BillingControls({
  phone: { billing },
}: {
  phone: FakePhone;
}): ReactElement {
  return (
    <ControlCard title="Play Store">
      <SelectInput
        label="Billing result"
        options={[
          'succeed',
          'cancel',
          'pending',
          'failAfterPayment',
          'fail',
          'hang',
        ]}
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
