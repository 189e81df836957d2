import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { Button } from '../../components/Button';
import { useShowDialog } from '../../components/DialogProvider';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { formatPhoneNumber } from '../../contact/finderContact';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRecord } from '../../hooks/useRecord';
import { useRuntimePermission } from '../../hooks/useRuntimePermission';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import type { OwnerContact } from '../../store/schemas/ownerContact';
import {
  parseContactForm,
  type ContactDraft,
} from '../../validation/contactForm';
import { ContactFields, type ContactFieldsHandle } from './ContactFields';
import { getPhoneError } from './fieldMessages';
import { FinderPreview } from './FinderPreview';

function createDraft(contact: OwnerContact): ContactDraft {
  return { ...contact, phone: formatPhoneNumber(contact.phone) };
}

export function OwnerContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { platform, stores, drafts } = useServices();
  const savedContact = useRecord('ownerContact');
  const callPermission = useRuntimePermission('phoneCalls');
  const showDialog = useShowDialog();
  const trySave = useTrySave();
  const fieldsRef = useRef<ContactFieldsHandle>(null);
  const draft = useStore(drafts.contact) ?? createDraft(savedContact);
  // Many phones outside the United States have the locale en-US.
  const regionCode =
    platform.deviceInfo.getSimRegionCode() ??
    platform.deviceInfo.getRegionCode();
  const result = parseContactForm(draft, regionCode);
  const { contact, firstInvalidField } = result;
  const hasChanges =
    firstInvalidField !== undefined || !shallow(contact, savedContact);
  useDiscardConfirmation(hasChanges, () => drafts.contact.setState(null));

  function saveContact(): void {
    if (!trySave(() => stores.ownerContact.saveChanges(contact))) {
      return;
    }
    drafts.contact.setState(null);
    Keyboard.dismiss();
    showToast(t('contact.saved'), 'accent');
    if (contact.phone !== '') {
      callPermission.requestPermission();
    }
  }

  function submitDraft(): void {
    const isUnknownNewNumber =
      result.phone.phoneNumber?.isInNumberingPlan === false &&
      contact.phone !== savedContact.phone;
    if (firstInvalidField !== undefined) {
      fieldsRef.current?.revealError(firstInvalidField);
    } else if (isUnknownNewNumber) {
      showDialog({
        icon: 'phone',
        tone: 'warning',
        title: t('contact.unknownNumber.title'),
        message: getPhoneError(result.phone, t),
        actions: [
          { label: t('contact.unknownNumber.confirm'), onPress: saveContact },
        ],
        dismissLabel: t('discard.keepEditing'),
      });
    } else {
      saveContact();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('contact.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!hasChanges}
          onPress={submitDraft}
        />
      }
    >
      {savedContact.phone !== '' && callPermission.isDenied && (
        <NoticeBanner
          icon="phone-slash"
          title={t('contact.callPermission.title')}
          message={t('contact.callPermission.message')}
          onPress={callPermission.fixPermission}
        />
      )}
      <ContactFields
        ref={fieldsRef}
        draft={draft}
        result={result}
        onChange={changes =>
          drafts.contact.setState(previous => ({
            ...(previous ?? draft),
            ...changes,
          }))
        }
      />
      <FinderPreview contact={contact} />
    </Screen>
  );
}
