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
import { MetRowGroup, NextFixCard, UnmetRow } from './ChecklistRows';
import { SetupSummary } from './SetupSummary';
import type { ChecklistState } from './useChecklist';

interface ChecklistContentProps {
  checklist: ChecklistState;
  /** The headline while a fix is left. By default it is their number. */
  incompleteTitle?: string;
}

/** The checklist as children of a `Screen`; onboarding shows it too. */
export function ChecklistContent({
  checklist,
  incompleteTitle,
}: ChecklistContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { fixRequirement } = useSystemActions();
  const { isLoaded, hasFailed, rows, fixCount, refreshChecklist } = checklist;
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
          {groupRows.map(({ id }) => (
            <UnmetRow key={id} id={id} onFixPress={() => fixRow(id)} />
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
  const [nextRow, ...laterRows] = rows.filter(row => !row.isMet);
  const countText = t('checklist.fixCount', { count: fixCount });
  const summary = nextRow
    ? {
        title: incompleteTitle ?? countText,
        message: incompleteTitle ? countText : t('checklist.fixMessage'),
      }
    : { title: t('checklist.allSet'), message: t('checklist.allSetMessage') };
  return (
    <>
      <SetupSummary {...summary} icon="list-check" isComplete={!nextRow} />
      {nextRow && (
        <NextFixCard id={nextRow.id} onFixPress={() => fixRow(nextRow.id)} />
      )}
      {renderGroup(
        t('checklist.essentialTitle'),
        laterRows.filter(row => row.isEssential),
      )}
      {renderGroup(
        t('checklist.recommendedTitle'),
        laterRows.filter(row => !row.isEssential),
      )}
      <Card>
        {fixCount < rows.length && <MetRowGroup rows={rows} />}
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
