/** Replaces content that failed to render with a message and a retry button. */

import PropTypes from 'prop-types';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import EmptyState from '../design-system/components/EmptyState';

function CrashState({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      actionLabel={t('retry')}
      onAction={resetErrorBoundary}
    />
  );
}

CrashState.propTypes = {
  resetErrorBoundary: PropTypes.func.isRequired,
};

function ErrorBoundary({ children }) {
  return <ReactErrorBoundary FallbackComponent={CrashState}>{children}</ReactErrorBoundary>;
}

ErrorBoundary.propTypes = {
  children: PropTypes.node.isRequired,
};

export default ErrorBoundary;
