import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

/** docs/privacy-policy.md has the same sections, in the same order. */
export const POLICY_SECTIONS = [
  {
    id: 'storage',
    topics: [
      { id: 'records', icon: 'mobile-screen' },
      { id: 'backup', icon: 'ban' },
    ],
  },
  {
    id: 'access',
    topics: [
      { id: 'sensors', icon: 'hand' },
      { id: 'phoneState', icon: 'plug' },
      { id: 'camera', icon: 'camera' },
      { id: 'fingerprint', icon: 'fingerprint' },
      { id: 'calls', icon: 'phone' },
    ],
  },
  {
    id: 'disclosure',
    topics: [
      { id: 'lockScreen', icon: 'eye' },
      { id: 'sharing', icon: 'share-nodes' },
      { id: 'purchase', icon: 'credit-card' },
    ],
  },
  {
    id: 'control',
    topics: [
      { id: 'deletion', icon: 'trash-can' },
      { id: 'questions', icon: 'envelope' },
    ],
  },
] as const;

type PolicyTopic = (typeof POLICY_SECTIONS)[number]['topics'][number];

/** Unlike a `ListRow`, it gives the paragraph body type and the full width. */
function TopicRow({ id, icon }: PolicyTopic): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().rowBackground;
  return (
    <View accessible style={[styles.topic, { backgroundColor }]}>
      <View style={styles.topicHeader}>
        <View style={styles.icon}>
          <Icon name={icon} color="accentText" />
        </View>
        <AppText variant="label" style={styles.topicTitle}>
          {t(`privacyPolicy.topics.${id}.title`)}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {t(`privacyPolicy.topics.${id}.text`)}
      </AppText>
    </View>
  );
}

export function PrivacyPolicyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacyPolicy.title')} />}>
      <View style={styles.introduction}>
        <Headline
          title={t('privacyPolicy.headline')}
          subtitle={t('privacyPolicy.introduction')}
          isCentered={false}
        />
      </View>
      {POLICY_SECTIONS.map(({ id, topics }) => (
        <Card key={id} title={t(`privacyPolicy.sections.${id}`)}>
          {topics.map(topic => (
            <TopicRow key={topic.id} {...topic} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.sm },
  topic: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.row },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topicTitle: { flex: 1 },
  icon: { width: 24, alignItems: 'center' },
});
