/** Fills a screen whose stored data could not be read. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

function LoadErrorState({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadError.title')}
      message={t('loadError.message')}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  );
}

LoadErrorState.propTypes = {
  onRetry: PropTypes.func.isRequired,
};

export default LoadErrorState;
