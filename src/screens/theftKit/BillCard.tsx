import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { useRecord } from '../../hooks/useRecord';
import { Thumbnail } from '../photos/Thumbnail';
import { useBillPhotoSources } from './useBillPhotoSources';

export function BillCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billPhotoPath } = useRecord('theftKit');
  const { isImporting, sources } = useBillPhotoSources();
  return (
    <Card
      title={t('theftKit.bill.title')}
      footnote={t('theftKit.bill.purpose')}
    >
      {billPhotoPath === null ? (
        sources.map(({ icon, label, onPress }) => (
          <LinkRow
            key={icon}
            icon={icon}
            title={label}
            isDisabled={isImporting}
            onPress={onPress}
          />
        ))
      ) : (
        <ListRow
          icon="receipt"
          title={t('theftKit.bill.view')}
          trailing={<Thumbnail filePath={billPhotoPath} />}
          onPress={() => navigation.navigate('BillPhoto')}
        />
      )}
    </Card>
  );
}
