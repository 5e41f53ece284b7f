/** Says whether the analysis is the server's model or the rule-based one, and why. */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import ControlRow from '../../design-system/components/ControlRow';
import useAsyncAction from '../../hooks/useAsyncAction';
import SourceIcon from './SourceIcon';

function AnalysisSource({ fallbackReason = null, onRetry }) {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const { runAction: retryRequest, isRunning } = useAsyncAction(onRetry);
  const buttonProps = {
    guest: { label: t('source.signIn'), onPress: () => navigation.navigate('SignIn') },
    unavailable: { label: t('common:retry'), onPress: retryRequest, isLoading: isRunning },
  }[fallbackReason];

  return (
    <Card variant="overlay" padding="dense" testID="analysis-source">
      <ControlRow
        leading={<SourceIcon isRuleBased={Boolean(fallbackReason)} />}
        title={t(fallbackReason ? 'source.rules' : 'source.model')}
        subtitle={t(`source.explanation.${fallbackReason ?? 'model'}`)}
      >
        {buttonProps && <Button isCompact variant="tonal" {...buttonProps} />}
      </ControlRow>
    </Card>
  );
}

AnalysisSource.propTypes = {
  fallbackReason: PropTypes.oneOf(['guest', 'offline', 'unavailable', 'pending']),
  onRetry: PropTypes.func.isRequired,
};

export default AnalysisSource;
