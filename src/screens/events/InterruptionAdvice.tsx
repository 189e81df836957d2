import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import type { Interruption } from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';

export function InterruptionAdvice({
  cause,
}: Pick<Interruption, 'cause'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeName = cause === 'phoneRestarted' ? 'PowerOffGuide' : 'Checklist';
  return (
    <Card>
      <AppText style={styles.explanation}>
        {t(`events.explanations.${cause}`)}
      </AppText>
      {cause !== 'appUpdated' && (
        <LinkRow
          icon="shield-halved"
          title={t('events.preventAgain')}
          onPress={() => navigation.navigate(routeName)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ explanation: { padding: spacing.sm } });
