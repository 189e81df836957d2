import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import type { RowContentProps } from '../../components/ListRow';
import { useOpenPro } from '../../hooks/useOpenPro';

export function ProLockedRow(rowProps: RowContentProps): ReactElement {
  const openPro = useOpenPro();
  return <LinkRow {...rowProps} isProLocked onPress={openPro} />;
}
