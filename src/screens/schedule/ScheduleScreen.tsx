import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_RULE_COUNT } from '../../alarm/schedule/scheduleEditing';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenPro } from '../../hooks/useOpenPro';
import { useRecord } from '../../hooks/useRecord';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useSystemStatus } from '../../hooks/useSystemStatus';
import type { ScreenProps } from '../../navigation/routes';
import { NextStartCard } from './NextStartCard';
import { RuleRow } from './RuleRow';

export function ScheduleScreen({
  navigation,
}: ScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const openPro = useOpenPro();
  const { pro } = useRecord('entitlement');
  const { rules } = useRecord('schedule');
  const { fixRequirement } = useSystemActions();
  const lacksExactAlarms = useSystemStatus().value?.exactAlarms === false;

  const isFull = rules.length >= MAX_RULE_COUNT;
  const mainButton = pro ? (
    <Button
      label={t('schedule.addRule')}
      icon="plus"
      isDisabled={isFull}
      onPress={() => navigation.navigate('ScheduleRule', {})}
    />
  ) : (
    <Button label={t('schedule.unlock')} icon="lock" onPress={openPro} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('schedule.title')} />}
      footer={
        <>
          {pro && isFull && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('schedule.ruleLimit', { limit: MAX_RULE_COUNT })}
            </AppText>
          )}
          {mainButton}
        </>
      }
    >
      {pro && lacksExactAlarms && (
        <NoticeBanner
          title={t('schedule.permissionTitle')}
          message={t('schedule.permissionMessage')}
          onPress={() => fixRequirement('exactAlarms')}
        />
      )}
      {rules.length === 0 ? (
        <EmptyState
          icon="calendar-days"
          tone={pro ? 'accent' : 'pro'}
          title={t('schedule.emptyTitle')}
          message={t('schedule.emptyMessage')}
        />
      ) : (
        <>
          {pro ? (
            <NextStartCard />
          ) : (
            <NoticeBanner tone="pro" message={t('schedule.lockedMessage')} />
          )}
          <Card
            title={t('schedule.rules')}
            footnote={t('schedule.rulesFootnote')}
          >
            {rules.map(rule => (
              <RuleRow key={rule.id} rule={rule} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
