import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LicenseNotice } from '../../assets/LicenseNotice';
import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExpandableRow } from '../../components/ExpandableRow';
import { Headline } from '../../components/Headline';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../theme/metrics';

/** Keeps the "@" of a scoped package name on its left in a right-to-left layout. */
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Lets a long URL or package name wrap after a slash. */
function allowBreaksAfterSlashes(text: string): string {
  return text.replace(/\//g, '/\u200b');
}

function renderNotice(
  { name, license, text }: LicenseNotice,
  icon: IconName,
): ReactElement {
  return (
    <ExpandableRow
      key={name}
      icon={icon}
      title={LEFT_TO_RIGHT_MARK + allowBreaksAfterSlashes(name)}
      subtitle={license}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        fontLanguage="en"
        isLeftToRight
        style={styles.notice}
      >
        {allowBreaksAfterSlashes(text)}
      </AppText>
    </ExpandableRow>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('licenses.title')} />}>
      <View style={styles.introduction}>
        <Headline
          title={t('licenses.headline')}
          subtitle={t('licenses.introduction')}
          isCentered={false}
        />
      </View>
      <Card title={t('licenses.fonts')}>
        {licenses.fonts.map(notice => renderNotice(notice, 'font'))}
      </Card>
      <Card title={t('licenses.libraries')}>
        {licenses.libraries.map(notice => renderNotice(notice, 'cube'))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.sm },
  notice: { padding: spacing.md, paddingTop: spacing.xs },
});
