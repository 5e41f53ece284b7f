/** Shown in place of trends or sessions while there are none. */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../design-system/components/EmptyState';

function NoSessionsState({ message = undefined }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="stats-chart"
      title={t('empty.title')}
      message={message ?? t('empty.message')}
      actionLabel={t('startPractice')}
      onAction={() => navigation.navigate('Practice')}
    />
  );
}

NoSessionsState.propTypes = {
  message: PropTypes.string,
};

export default NoSessionsState;
