import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useShowDialog } from '../../components/DialogProvider';
import { showToast } from '../../components/Toast';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useServices } from '../../services/ServicesContext';

interface ForgotPinButtonProps {
  /** Called after the owner has entered the phone's screen lock. */
  onConfirm(): void;
}

export function ForgotPinButton({
  onConfirm,
}: ForgotPinButtonProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings, errorLog } = useServices().platform;
  const { isDeviceSecure } = useDeviceState();
  const { fixRequirement } = useSystemActions();
  const showDialog = useShowDialog();

  async function confirmScreenLock(): Promise<void> {
    try {
      const isConfirmed = await systemSettings.confirmScreenLock(
        t('changePin.screenLockTitle'),
        t('changePin.screenLockMessage'),
      );
      if (isConfirmed) {
        onConfirm();
      }
    } catch (error) {
      errorLog.logError('confirm screen lock', error);
      showToast(t('changePin.screenLockFailed'), 'danger');
    }
  }

  function explainMissingLock(): void {
    showDialog({
      icon: 'lock-open',
      tone: 'warning',
      title: t('changePin.noScreenLockTitle'),
      message: t('changePin.noScreenLockMessage'),
      actions: [
        {
          label: t('checklist.openSettings'),
          onPress: () => fixRequirement('screenLock'),
        },
      ],
    });
  }

  return (
    <Button
      variant="text"
      isCompact
      label={t('changePin.forgot')}
      onPress={isDeviceSecure ? confirmScreenLock : explainMissingLock}
    />
  );
}
