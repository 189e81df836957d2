import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useShowDialog } from '../../components/DialogProvider';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { FullScreenPhoto } from '../photos/FullScreenPhoto';
import { saveBillPhotoPath } from './billPhotoStorage';
import { useBillPhotoSources } from './useBillPhotoSources';

export function BillPhotoScreen({
  navigation,
}: ScreenProps<'BillPhoto'>): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { billPhotoPath } = useRecord('theftKit');
  const { isImporting, sources } = useBillPhotoSources();
  const showDialog = useShowDialog();
  if (billPhotoPath === null) {
    return null;
  }

  async function removePhoto(): Promise<void> {
    await saveBillPhotoPath(services, null);
    navigation.popTo('TheftKit');
  }

  return (
    <FullScreenPhoto
      title={t('theftKit.bill.title')}
      filePath={billPhotoPath}
      onDelete={removePhoto}
      footer={
        <Button
          variant="secondary"
          icon="arrows-rotate"
          label={t('theftKit.bill.replace')}
          isLoading={isImporting}
          onPress={() =>
            showDialog({
              icon: 'receipt',
              title: t('theftKit.bill.replace'),
              actions: sources,
            })
          }
        />
      }
    />
  );
}
