import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useShareSheet } from '../../hooks/useShareSheet';
import { useServices } from '../../services/ServicesContext';
import { BillCard } from './BillCard';
import { createKitMessage } from './createKitMessage';
import { IMEI_FIELDS } from './imeiFields';
import { ImeiInput } from './ImeiInput';
import { THEFT_SECTIONS } from './theftSteps';
import { TheftStepsCard } from './TheftStepsCard';
import { useImeiForm } from './useImeiForm';

export function TheftKitScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { hasUnsentChanges } = useRecord('theftKit');
  const { isSharing, shareContent } = useShareSheet();
  const saveKit = useSaveRecord('theftKit');
  const imeiForm = useImeiForm();
  useDiscardConfirmation(imeiForm.hasUnsavedText);

  async function sendKit(): Promise<void> {
    if (!imeiForm.finishEditing()) {
      showToast(t('theftKit.imei.fixBeforeSending'), 'danger');
    } else if (await shareContent(createKitMessage(services, t))) {
      saveKit({ hasUnsentChanges: false });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('theftKit.title')} />}
      footer={
        <Button
          icon="paper-plane"
          label={t('theftKit.send')}
          isLoading={isSharing}
          onPress={sendKit}
        />
      }
    >
      {hasUnsentChanges ? (
        <NoticeBanner
          icon="paper-plane"
          title={t('theftKit.unsent.title')}
          message={t('theftKit.unsent.message')}
        />
      ) : (
        <NoticeBanner
          icon="toolbox"
          tone="accent"
          title={t('theftKit.intro.title')}
          message={t('theftKit.intro.message')}
        />
      )}
      <Card title={t('theftKit.imei.title')}>
        {IMEI_FIELDS.map(field => (
          <ImeiInput key={field} field={field} form={imeiForm} />
        ))}
      </Card>
      <BillCard />
      {THEFT_SECTIONS.map(section => (
        <TheftStepsCard key={section.id} section={section} />
      ))}
    </Screen>
  );
}
