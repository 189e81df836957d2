import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  requiresExactAlarmsFirst,
  type ChecklistRow,
} from '../../checklist/checklist';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useShowDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { LoadingState } from '../../components/LoadingState';
import { useSystemActions } from '../../hooks/useSystemActions';
import { ProgressSummary } from './ProgressSummary';
import { StatusRow } from './StatusRow';
import { useChecklist } from './useChecklist';

/** The checklist as children of a `Screen`; onboarding shows it too. */
export function ChecklistContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { fixRequirement } = useSystemActions();
  const { isLoaded, hasFailed, rows, fixCount, refreshChecklist } =
    useChecklist();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLoading(): Promise<void> {
    setIsRetrying(true);
    await refreshChecklist();
    setIsRetrying(false);
  }

  async function fixRow(rowId: ChecklistRow['id']): Promise<void> {
    if (rowId === 'vendorSteps') {
      navigation.navigate('VendorGuide');
    } else if (requiresExactAlarmsFirst(rowId, rows)) {
      showDialog({
        icon: 'clock',
        title: t('checklist.alarmsFirst.title'),
        message: t('checklist.alarmsFirst.message'),
        actions: [
          {
            label: t('checklist.openSettings'),
            onPress: () => fixRequirement('exactAlarms'),
          },
        ],
      });
    } else {
      await fixRequirement(rowId);
      await refreshChecklist();
    }
  }

  function renderGroup(title: string, groupRows: ChecklistRow[]): ReactNode {
    return (
      groupRows.length > 0 && (
        <Card title={title}>
          {groupRows.map(row => (
            <StatusRow
              key={row.id}
              {...row}
              onFixPress={() => fixRow(row.id)}
            />
          ))}
        </Card>
      )
    );
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="triangle-exclamation"
        tone="warning"
        title={t('checklist.loadFailed.title')}
        message={t('checklist.loadFailed.message')}
        action={
          <Button
            label={t('common.tryAgain')}
            isLoading={isRetrying}
            onPress={retryLoading}
          />
        }
      />
    );
  }
  if (!isLoaded) {
    return <LoadingState label={t('checklist.loading')} />;
  }
  const isComplete = fixCount === 0;
  return (
    <>
      <ProgressSummary
        doneCount={rows.length - fixCount}
        totalCount={rows.length}
        title={
          isComplete
            ? t('checklist.allSet')
            : t('checklist.fixCount', { count: fixCount })
        }
        message={
          isComplete ? t('checklist.allSetMessage') : t('checklist.fixMessage')
        }
      />
      {renderGroup(
        t('checklist.unmetTitle'),
        rows.filter(row => !row.isMet),
      )}
      {renderGroup(
        t('checklist.ready'),
        rows.filter(row => row.isMet),
      )}
      <Card>
        <LinkRow
          icon="power-off"
          title={t('powerOffGuide.link')}
          subtitle={t('powerOffGuide.summary')}
          onPress={() => navigation.navigate('PowerOffGuide')}
        />
      </Card>
    </>
  );
}
