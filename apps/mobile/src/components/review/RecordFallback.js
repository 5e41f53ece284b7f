/** The screen shown while a record loads, when it cannot be read, and after its deletion. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../design-system/components/EmptyState';
import LoadErrorState from '../../design-system/components/LoadErrorState';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';

const SKELETON_HEIGHTS = [368, 88, 52];

function RecordFallback({ title, deletedTitle, status, onRetry, onLeave }) {
  const { t } = useTranslation('session');
  return (
    <Screen header={<NavigationHeader title={title} onLeave={onLeave} />}>
      {status === 'loading' && <SkeletonLoader heights={SKELETON_HEIGHTS} />}
      {status === 'error' && <LoadErrorState onRetry={onRetry} />}
      {status === 'ready' && (
        <EmptyState
          icon="trash-outline"
          title={deletedTitle}
          message={t('deleted.message')}
          actionLabel={t('deleted.leave')}
          onAction={onLeave}
        />
      )}
    </Screen>
  );
}

RecordFallback.propTypes = {
  title: PropTypes.string.isRequired,
  deletedTitle: PropTypes.string.isRequired,
  /** The status of a `useRecordQuery` that has no record. */
  status: PropTypes.oneOf(['loading', 'ready', 'error']).isRequired,
  onRetry: PropTypes.func.isRequired,
  onLeave: PropTypes.func.isRequired,
};

export default RecordFallback;
