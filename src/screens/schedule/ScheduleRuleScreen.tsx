import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/shallow';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import type { ScheduleRule } from '../../store/schemas/schedule';
import { RuleForm } from './RuleForm';
import { useRuleActions } from './useRuleActions';

function createNightlyRule(): ScheduleRule {
  return {
    id: createUuid(),
    days: 0b1111111,
    start: '22:00',
    end: '06:00',
    chargingOnly: false,
    enabled: true,
  };
}

export function ScheduleRuleScreen({
  navigation,
  route,
}: ScreenProps<'ScheduleRule'>): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const { saveRule, deleteRule } = useRuleActions();
  const { rules } = useRecord('schedule');
  const { ruleId } = route.params;
  const isNew = ruleId === undefined;
  const [initialRule] = useState(
    () => rules.find(({ id }) => id === ruleId) ?? createNightlyRule(),
  );
  const [rule, setRule] = useState(initialRule);
  const [isFinished, setIsFinished] = useState(false);
  const hasEqualTimes = rule.start === rule.end;
  const hasNoDays = rule.days === 0;

  useDiscardConfirmation(!isFinished && !shallow(rule, initialRule));
  // goBack must follow the render that disables the discard confirmation.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function requestDeletion(): void {
    confirmDeletion({
      title: t('schedule.deleteQuestion'),
      onConfirm: async () => setIsFinished(deleteRule(rule.id)),
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isNew ? 'schedule.newRule' : 'schedule.editRule')}
          action={
            !isNew && (
              <IconButton
                icon="trash-can"
                color="dangerText"
                label={t('schedule.deleteRule')}
                onPress={requestDeletion}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={hasEqualTimes || hasNoDays}
          onPress={() => setIsFinished(saveRule(rule))}
        />
      }
    >
      <RuleForm
        rule={rule}
        timesError={hasEqualTimes ? t('schedule.equalTimesError') : undefined}
        daysError={hasNoDays ? t('schedule.noDaysError') : undefined}
        onChange={changes => setRule(previous => ({ ...previous, ...changes }))}
      />
    </Screen>
  );
}
