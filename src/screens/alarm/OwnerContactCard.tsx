import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../components/useAnnouncement';
import { callOwner } from '../../contact/finderContact';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../services/ServicesContext';
import { FinderCard, type FinderCardProps } from './FinderCard';

/** The `FinderCard` with the stored contact and a working call button. */
export function OwnerContactCard({
  variant,
}: Pick<FinderCardProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const { dialer, errorLog } = useServices().platform;
  const contact = useRecord('ownerContact');
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  async function startCall(): Promise<void> {
    setErrorMessage(undefined);
    try {
      await callOwner(dialer, contact.phone);
    } catch (error) {
      errorLog.logError('call owner', error);
      setErrorMessage(t('alarm.callFailed'));
    }
  }

  return (
    <FinderCard
      {...contact}
      variant={variant}
      error={errorMessage}
      onCallPress={startCall}
    />
  );
}
