import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TitledMessage } from '../../components/TitledMessage';
import { showToast } from '../../components/Toast';
import { formatPhoneNumber } from '../../contact/finderContact';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useShareSheet } from '../../hooks/useShareSheet';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import { IMEI_FIELDS } from '../../validation/imeiForm';
import { useBrand } from '../checklist/useBrand';
import { BillCard } from './BillCard';
import { createKitMessage } from './createKitMessage';
import { ImeiInput } from './ImeiInput';
import { THEFT_SECTIONS } from './theftSteps';
import { TheftStepsCard } from './TheftStepsCard';
import { useImeiForm } from './useImeiForm';

/** The parts of the sent kit that come from the phone and from the owner contact. */
function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { deviceInfo } = useServices().platform;
  const brand = useBrand();
  const { name, phone } = useRecord('ownerContact');
  return (
    <Card title={t('theftKit.identity.title')}>
      <ListRow
        icon="mobile-screen"
        title={deviceInfo.getModel()}
        subtitle={brand.displayName}
      />
      <LinkRow
        icon="address-card"
        title={name || t('contact.title')}
        subtitle={
          phone === ''
            ? t('theftKit.identity.noContact')
            : isolateLeftToRight(formatPhoneNumber(phone))
        }
        onPress={() => navigate('OwnerContact')}
      />
    </Card>
  );
}

export function TheftKitScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { hasUnsentChanges } = useRecord('theftKit');
  const { isSharing, shareContent } = useShareSheet();
  const saveKit = useSaveRecord('theftKit');
  const imeiForm = useImeiForm();

  async function sendKit(): Promise<void> {
    if (!imeiForm.submitDraft()) {
      showToast(t('theftKit.imei.fixBeforeSending'), 'danger');
    } else if (await shareContent(createKitMessage(services, t))) {
      saveKit({ hasUnsentChanges: false });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('theftKit.title')} />}
      footer={
        <>
          {/* In the footer, so that it appears without moving the control that caused it. */}
          {hasUnsentChanges && (
            <AppText
              aria-live="polite"
              variant="label"
              color="warningText"
              isCentered
            >
              {t('theftKit.unsent.title')}
            </AppText>
          )}
          <Button
            icon="paper-plane"
            label={t('theftKit.send')}
            isLoading={isSharing}
            onPress={sendKit}
          />
        </>
      }
    >
      <PhoneIllustration icon="toolbox" />
      <TitledMessage
        title={t('theftKit.intro.title')}
        message={t('theftKit.intro.message')}
      />
      <Card title={t('theftKit.imei.title')}>
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.explanation}
        >
          {t('theftKit.imei.explanation')}
        </AppText>
        {IMEI_FIELDS.map(field => (
          <ImeiInput key={field} field={field} form={imeiForm} />
        ))}
      </Card>
      <BillCard />
      <IdentityCard />
      {THEFT_SECTIONS.map(section => (
        <TheftStepsCard key={section.id} section={section} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: -spacing.sm, paddingHorizontal: spacing.sm },
});
