import { useMemo } from 'react';
import { createDateFormatter, type DateFormatter } from '../i18n/dateFormatter';
import { useLanguage } from '../i18n/LanguageContext';
import { useServices } from '../services/ServicesContext';

export function useDateFormatter(): DateFormatter {
  const { platform } = useServices();
  const language = useLanguage();
  return useMemo(
    () => createDateFormatter(language, platform),
    [language, platform],
  );
}
