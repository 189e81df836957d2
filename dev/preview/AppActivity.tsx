import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/createAppServices';

/** react-native-web resolves start and end from the `dir` prop, not from the `direction` style. */
export const AppActivity = memo(({ services }: { services: AppServices }) => {
  const { i18n } = useTranslation(undefined, { i18n: services.i18n });
  const webProps = { dir: i18n.dir(i18n.language), lang: i18n.language };
  return (
    <View {...webProps} style={StyleSheet.absoluteFill}>
      <App services={services} />
    </View>
  );
});
