import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/LinkRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useSystemActions } from '../../hooks/useSystemActions';

interface StopMethodRowProps {
  /** Without it, the row opens the system page that sets the method up. */
  isAvailable: boolean;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function FingerprintRow({
  isAvailable,
  ...switchProps
}: StopMethodRowProps): ReactElement {
  const { t } = useTranslation();
  const { openPage } = useSystemActions();
  const content = {
    icon: 'fingerprint',
    title: t('settings.fingerprint'),
  } as const;
  return isAvailable ? (
    <SwitchRow
      {...content}
      {...switchProps}
      subtitle={t('settings.fingerprintHint')}
    />
  ) : (
    <LinkRow
      {...content}
      iconColor="textSecondary"
      subtitle={t('settings.noFingerprint')}
      onPress={() => openPage('security')}
    />
  );
}

export function UnlockRow({
  isAvailable,
  ...switchProps
}: StopMethodRowProps): ReactElement {
  const { t } = useTranslation();
  const { fixRequirement } = useSystemActions();
  const content = {
    icon: 'lock-open',
    title: t('settings.stopOnUnlock'),
  } as const;
  return isAvailable ? (
    <SwitchRow
      {...content}
      {...switchProps}
      subtitle={t('settings.stopOnUnlockHint')}
    />
  ) : (
    <LinkRow
      {...content}
      iconColor="textSecondary"
      subtitle={t('settings.noScreenLock')}
      onPress={() => fixRequirement('screenLock')}
    />
  );
}
