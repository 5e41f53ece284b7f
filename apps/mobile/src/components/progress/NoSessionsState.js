/** Fills a Progress screen until the first session exists. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../design-system/components/EmptyState';

export default function NoSessionsState() {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="stats-chart"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('startPractice')}
      onAction={() => navigation.navigate('Practice')}
    />
  );
}
