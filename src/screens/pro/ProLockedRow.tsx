import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import type { RowContentProps } from '../../components/ListRow';

export function ProLockedRow(rowProps: RowContentProps): ReactElement {
  const { navigate } = useNavigation();
  return <LinkRow {...rowProps} isProLocked onPress={() => navigate('Pro')} />;
}
