import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../services/ServicesContext';

const ILLUSTRATION_HEIGHT = 150;

const PRIVACY_FACTS = [
  { id: 'offline', icon: 'eye-slash' },
  { id: 'removable', icon: 'trash-can' },
] as const;

const LIMITS = [
  { id: 'powerOff', icon: 'power-off' },
  { id: 'restart', icon: 'rotate-right' },
  { id: 'unlockedPhone', icon: 'lock-open' },
  { id: 'silence', icon: 'volume-xmark' },
  { id: 'backgroundStop', icon: 'battery-half' },
  { id: 'ownMovement', icon: 'person-walking' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const version = useServices().platform.deviceInfo.getAppVersion();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <Hero>
        <PhoneIllustration
          icon="shield-halved"
          isProtecting
          minHeight={ILLUSTRATION_HEIGHT}
        />
        <Headline
          title={t('common.appName')}
          subtitle={t('about.version', { version })}
        />
      </Hero>
      <Card title={t('about.privacyTitle')}>
        {PRIVACY_FACTS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`about.privacy.${id}.title`)}
            subtitle={t(`about.privacy.${id}.description`)}
          />
        ))}
        <LinkRow
          icon="file-shield"
          title={t('privacyPolicy.title')}
          subtitle={t('privacyPolicy.headline')}
          onPress={() => navigate('PrivacyPolicy')}
        />
      </Card>
      <Card title={t('about.limitsTitle')}>
        {LIMITS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            iconColor="warningText"
            title={t(`about.limits.${id}.title`)}
            subtitle={t(`about.limits.${id}.description`)}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          icon="globe"
          title={t('about.translations')}
          subtitle={t('about.translationsNote')}
        />
        <LinkRow
          icon="scale-balanced"
          title={t('licenses.title')}
          onPress={() => navigate('Licenses')}
        />
      </Card>
    </Screen>
  );
}
