import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useRuntimePermission } from '../../hooks/useRuntimePermission';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { ProSwitchRow } from '../pro/ProSwitchRow';

export function IntruderPhotoRow(): ReactElement {
  const { t } = useTranslation();
  const isOn = useEffectiveSettings().intruderPhoto;
  const saveSettings = useSaveRecord('settings');
  const cameraPermission = useRuntimePermission('camera');
  const [isPrompting, setIsPrompting] = useState(false);

  async function saveIntruderPhoto(intruderPhoto: boolean): Promise<void> {
    if (saveSettings({ intruderPhoto }) && intruderPhoto) {
      setIsPrompting(true);
      await cameraPermission.requestPermission();
      setIsPrompting(false);
    }
  }

  return (
    <>
      <ProSwitchRow
        icon="camera"
        iconColor="proText"
        title={t('pro.features.photo.title')}
        subtitle={t('pro.features.photo.description')}
        isOn={isOn}
        onChange={saveIntruderPhoto}
      />
      {isOn && !isPrompting && cameraPermission.isDenied && (
        <NoticeBanner
          title={t('settings.cameraDeniedTitle')}
          message={t('settings.cameraDeniedMessage')}
          onPress={cameraPermission.fixPermission}
        />
      )}
    </>
  );
}
