import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

  const mainButton = pro ? (
    <Button
      label={t('schedule.addRule')}
      icon="plus"
      onPress={() => navigation.navigate('ScheduleRule', {})}
    />
  ) : (
    <Button label={t('schedule.unlock')} icon="lock" onPress={openPro} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('schedule.title')} />}
      footer={mainButton}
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
