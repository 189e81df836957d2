import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useRecord } from '../../hooks/useRecord';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';
import { OwnerContactCard } from './OwnerContactCard';
import { SirenPauseNotice } from './SirenPauseNotice';

export function RingingPanel(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const { message } = useRecord('ownerContact');
  const { callPauseStartMs } = useRecord('armState');
  const title = t('alarm.ringingTitle');
  const showsIcon = !isShort || (message === '' && callPauseStartMs === null);
  useAnnouncement(title);
  return (
    <View style={[styles.panel, isShort && styles.shortPanel]}>
      {showsIcon && (
        <View style={styles.icon}>
          <Icon name="bell" size={isShort ? 28 : 48} />
        </View>
      )}
      <Headline title={title} />
      <SirenPauseNotice />
      <OwnerContactCard />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  shortPanel: { gap: spacing.sm },
  icon: { alignItems: 'center' },
});
