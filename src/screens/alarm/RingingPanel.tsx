import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FreeSpace } from '../../components/FreeSpace';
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
  const { event } = useRecord('armState');
  const title = t('alarm.ringingTitle');
  useAnnouncement(title);
  return (
    <View style={[styles.panel, isShort && styles.shortPanel]}>
      <FreeSpace minContentHeight={28} maxHeight={isShort ? 44 : 72}>
        {({ height }) => <Icon name="bell" size={height} />}
      </FreeSpace>
      <Headline
        title={title}
        subtitle={event ? t(`alarm.grace.causes.${event.trigger}`) : undefined}
      />
      <OwnerContactCard />
      <SirenPauseNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
  },
  shortPanel: { gap: spacing.xs },
});
