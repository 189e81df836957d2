import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useLanguage } from '../../i18n/LanguageContext';
import { useServices } from '../../services/ServicesContext';
import { ProSwitchRow } from '../pro/ProSwitchRow';

export function SpokenWarningRow(): ReactElement {
  const { t } = useTranslation();
  const { speech } = useServices().platform;
  const language = useLanguage();
  const isOn = useEffectiveSettings().spokenWarning;
  const saveSettings = useSaveRecord('settings');
  const readHasVoice = useCallback(
    () => speech.hasOfflineVoice(language),
    [language, speech],
  );
  // Checked without Pro too, so that the owner knows before paying.
  const isVoiceMissing =
    useDeviceQuery('check offline voice', readHasVoice).value === false;
  return (
    <>
      <ProSwitchRow
        icon="comment"
        iconColor="proText"
        title={t('pro.features.speech.title')}
        subtitle={t(
          isVoiceMissing
            ? 'settings.noVoice'
            : 'pro.features.speech.description',
        )}
        isOn={isOn}
        onChange={spokenWarning => saveSettings({ spokenWarning })}
      />
      {isOn && isVoiceMissing && (
        <NoticeBanner
          title={t('settings.noVoiceTitle')}
          message={t('settings.noVoiceMessage')}
        />
      )}
    </>
  );
}
