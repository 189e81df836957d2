import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion';
import { StoredPhoto } from './StoredPhoto';

interface FullScreenPhotoProps {
  title: string;
  filePath: string;
  footer: ReactNode;
  /** Called after the owner confirms. */
  onDelete(): Promise<void>;
}

export function FullScreenPhoto({
  title,
  filePath,
  footer,
  onDelete,
}: FullScreenPhotoProps): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const deleteButton = (
    <IconButton
      icon="trash-can"
      color="dangerText"
      label={t('photos.delete')}
      onPress={() =>
        confirmDeletion({
          title: t('photos.confirmDelete'),
          onConfirm: onDelete,
        })
      }
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={title} action={deleteButton} />}
      footer={footer}
      isScrollable={false}
    >
      <StoredPhoto
        filePath={filePath}
        label={title}
        resizeMode="contain"
        fallback={
          <EmptyState
            icon="file-circle-question"
            tone="warning"
            title={t('photos.missing.title')}
            message={t('photos.missing.message')}
          />
        }
      />
    </Screen>
  );
}
