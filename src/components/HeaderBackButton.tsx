import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function HeaderBackButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={onPress} />
  );
}
