import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import type { RowContentProps } from '../../components/ListRow';
import { formatPhoneNumber } from '../../contact/finderContact';
import { useRecord } from '../../hooks/useRecord';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import type { TheftKit } from '../../store/schemas/theftKit';
import type { ChecklistState } from '../checklist/useChecklist';
import { useScheduleSummary } from '../schedule/useScheduleSummary';

type RowStatus = Pick<
  RowContentProps,
  'subtitle' | 'subtitleColor' | 'iconColor'
>;

const WARNING_COLORS: RowStatus = {
  subtitleColor: 'warningText',
  iconColor: 'warningText',
};

function getChecklistStatus(
  { isLoaded, hasFailed, fixCount }: ChecklistState,
  t: TFunction,
): RowStatus {
  if (hasFailed) {
    return { ...WARNING_COLORS, subtitle: t('checklist.loadFailed.title') };
  }
  if (fixCount > 0) {
    return {
      ...WARNING_COLORS,
      subtitle: t('checklist.fixCount', { count: fixCount }),
    };
  }
  return isLoaded ? { subtitle: t('checklist.allSet') } : {};
}

function getTheftKitStatus(kit: TheftKit, t: TFunction): RowStatus {
  if (!kit.imei1 && !kit.imei2 && !kit.billPhotoPath) {
    return { subtitle: t('home.links.kitEmpty') };
  }
  return kit.hasUnsentChanges
    ? { ...WARNING_COLORS, subtitle: t('theftKit.unsent.title') }
    : { subtitle: t('home.links.kitSent') };
}

interface LinksCardProps {
  checklist: ChecklistState;
}

export function LinksCard({ checklist }: LinksCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { phone } = useRecord('ownerContact');
  const theftKit = useRecord('theftKit');
  const entitlement = useRecord('entitlement');
  const { rules } = useRecord('schedule');
  // Without Pro, the Schedule screen explains that existing rules are kept.
  const scheduleRoute =
    entitlement.pro || rules.length > 0 ? 'Schedule' : 'Pro';
  const scheduleSummary = useScheduleSummary();
  return (
    <Card title={t('home.links.title')}>
      <LinkRow
        icon="list-check"
        title={t('checklist.title')}
        {...getChecklistStatus(checklist, t)}
        onPress={() => navigate('Checklist')}
      />
      <LinkRow
        icon="calendar-days"
        title={t('schedule.title')}
        subtitle={scheduleSummary}
        isProLocked={!entitlement.pro}
        onPress={() => navigate(scheduleRoute)}
      />
      <LinkRow
        icon="address-card"
        title={t('contact.title')}
        subtitle={
          phone === ''
            ? t('home.links.noContact')
            : isolateLeftToRight(formatPhoneNumber(phone))
        }
        onPress={() => navigate('OwnerContact')}
      />
      <LinkRow
        icon="toolbox"
        title={t('theftKit.title')}
        {...getTheftKitStatus(theftKit, t)}
        onPress={() => navigate('TheftKit')}
      />
      <LinkRow
        icon="crown"
        iconColor="proText"
        title={t('pro.title')}
        subtitle={t(entitlement.pro ? 'home.links.proOwned' : 'pro.tagline')}
        onPress={() => navigate('Pro')}
      />
    </Card>
  );
}
