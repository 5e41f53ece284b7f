/** Explains a failed sign-in request. A lock or rate limit counts down and then disappears. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import InlineError from '../../design-system/components/InlineError';
import Notice from '../../design-system/components/Notice';
import useSecondsUntil from '../../hooks/useSecondsUntil';
import formatCountdown from '../../i18n/formatCountdown';
import { ApiError } from '../../services/api/httpClient';

const styles = StyleSheet.create({
  // Aligned with the text of the InlineError above it.
  countdown: { paddingLeft: 28, fontVariant: ['tabular-nums'] },
});

function SignInError({ error, isExpired = false, onRetry }) {
  const { t } = useTranslation('account');
  const waitSeconds = useSecondsUntil(error.retryAtMs);

  if (!(error instanceof ApiError)) {
    return <InlineError message={t('errors.storage')} />;
  }
  if (error.code === 'invalid_code') {
    const key = isExpired ? 'errors.expiredCode' : 'errors.wrongCode';
    return <InlineError message={t(key, { count: error.attemptsLeft })} />;
  }
  if (!error.retryAtMs) {
    return (
      <Notice
        tone="error"
        message={t(
          error.code === 'mail_unavailable' ? 'errors.mailUnavailable' : 'errors.unreachable',
        )}
        actionLabel={t('errors.retry')}
        onAction={onRetry}
      />
    );
  }
  if (waitSeconds === 0) {
    return null;
  }
  // The countdown is separate, so that a screen reader does not announce every second.
  return (
    <View>
      <InlineError
        message={t(error.code === 'email_locked' ? 'errors.locked' : 'errors.throttled')}
      />
      <AppText variant="bodySmall" color="textSecondary" style={styles.countdown}>
        {t('errors.retryIn', { time: formatCountdown(waitSeconds) })}
      </AppText>
    </View>
  );
}

SignInError.propTypes = {
  error: PropTypes.object.isRequired,
  isExpired: PropTypes.bool,
  onRetry: PropTypes.func.isRequired,
};

export default SignInError;
