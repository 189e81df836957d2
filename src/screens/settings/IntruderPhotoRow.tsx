import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useSystemStatus } from '../../hooks/useSystemStatus';
import { ProSwitchRow } from '../pro/ProSwitchRow';

export function IntruderPhotoRow(): ReactElement {
  const { t } = useTranslation();
  const isOn = useEffectiveSettings().intruderPhoto;
  const saveSettings = useSaveSettings();
  const { value: status, refreshValue: refreshStatus } = useSystemStatus();
  const { requestPermission, fixRequirement } = useSystemActions();
  const [isPrompting, setIsPrompting] = useState(false);

  async function saveIntruderPhoto(intruderPhoto: boolean): Promise<void> {
    if (saveSettings({ intruderPhoto }) && intruderPhoto) {
      setIsPrompting(true);
      await requestPermission('camera');
      await refreshStatus();
      setIsPrompting(false);
    }
  }

  return (
    <>
      <ProSwitchRow
        icon="camera"
        title={t('pro.features.photo.title')}
        subtitle={t('pro.features.photo.description')}
        isOn={isOn}
        onChange={saveIntruderPhoto}
      />
      {isOn && !isPrompting && status?.camera === false && (
        <NoticeBanner
          title={t('settings.cameraDeniedTitle')}
          message={t('settings.cameraDeniedMessage')}
          onPress={() => fixRequirement('camera').then(refreshStatus)}
        />
      )}
    </>
  );
}
