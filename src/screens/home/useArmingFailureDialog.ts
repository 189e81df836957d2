import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { readDeviceState } from '../../alarm/deviceState';
import {
  getUnavailableReason,
  readSensorAvailability,
} from '../../alarm/triggers/triggerDefinitions';
import type { DialogOptions } from '../../components/Dialog';
import { useShowDialog } from '../../components/DialogProvider';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { preventWrapping } from '../../i18n/preventWrapping';
import { useServices } from '../../services/ServicesContext';
import type { ArmingFailure } from '../../store/schemas/armState';
import { TRIGGERS } from '../../types/alarm';

/** An older failure is shown with its time, and as past. */
const CURRENT_FAILURE_AGE_MS = 60_000;

/** Explains a refused arming, also one from the widget or the schedule, once the app is visible. */
export function useArmingFailureDialog(): void {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { engine, platform } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const showDialog = useShowDialog();
  const saveTriggers = useSaveRecord('triggers');
  const isForeground = useIsForeground();
  const { triggers } = useEffectiveSettings();
  const { armingFailure, armingFailedAt } = useRecord('armState');

  function listUnavailableTriggers(): string[] {
    const conditions = {
      ...readSensorAvailability(platform),
      device: readDeviceState(platform),
    };
    return TRIGGERS.filter(
      trigger => triggers[trigger] && trigger !== 'carry',
    ).flatMap(trigger => {
      const reason = getUnavailableReason(trigger, triggers, conditions);
      return reason
        ? t('sharing.labeledValue', {
            label: t(`triggers.names.${trigger}`),
            value: t(`triggers.unavailable.${reason}`),
          })
        : [];
    });
  }

  function listActions(failure: ArmingFailure): DialogOptions['actions'] {
    if (failure === 'serviceRefused') {
      return [{ label: t('common.fix'), onPress: () => navigate('Checklist') }];
    }
    return triggers.motion || !platform.accelerometer.isAvailable()
      ? []
      : [
          {
            label: t('home.turnOnMotion'),
            onPress: () => saveTriggers({ motion: true }),
          },
        ];
  }

  function describeFailure(
    failure: ArmingFailure,
  ): Pick<DialogOptions, 'title' | 'message'> {
    if (
      armingFailedAt !== null &&
      Math.abs(platform.clock.getWallTimeMs() - armingFailedAt) <
        CURRENT_FAILURE_AGE_MS
    ) {
      const details =
        failure === 'noUsableTrigger' ? listUnavailableTriggers() : [];
      return {
        title: t('home.refusedTitle'),
        message: [t(`arming.failures.${failure}`), ...details].join('\n'),
      };
    }
    const times =
      armingFailedAt === null
        ? []
        : [
            t('arming.failedAt', {
              date: formatDate(armingFailedAt),
              time: preventWrapping(formatTime(armingFailedAt)),
            }),
          ];
    return {
      title: t('home.earlierRefusedTitle'),
      message: [...times, t(`arming.earlierFailures.${failure}`)].join('\n'),
    };
  }

  const showFailure = useEffectEvent((failure: ArmingFailure) => {
    const actions = listActions(failure);
    showDialog({
      ...describeFailure(failure),
      icon: 'shield-halved',
      tone: 'warning',
      actions,
      dismissLabel: t(actions?.length ? 'common.notNow' : 'common.ok'),
    });
    engine.dismissArmingFailure();
  });

  useEffect(() => {
    if (armingFailure !== null && isForeground) {
      showFailure(armingFailure);
    }
  }, [armingFailure, isForeground]);
}
