import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import createFormatter from '../i18n/createFormatter';
import useSettings from './useSettings';

/** Returns the formatter for the user's language and units. */
export default function useFormatter() {
  const { t, i18n } = useTranslation();
  const units = useSettings(settings => settings.units);
  const { language } = i18n;
  return useMemo(() => createFormatter({ t, language, units }), [t, language, units]);
}
