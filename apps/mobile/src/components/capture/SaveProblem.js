/** Fills the screen while a putt that could not be stored waits to be retried or discarded. */

import { useTranslation } from 'react-i18next';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import EmptyState from '../../design-system/components/EmptyState';
import Screen from '../../design-system/components/Screen';
import { capturePropType } from './propTypes';

function SaveProblem({ capture }) {
  const { t } = useTranslation('capture');
  const footer = (
    <BottomActionBar>
      <Button variant="tonal" label={t('saveProblem.discard')} onPress={capture.discardOutcome} />
      <Button label={t('common:retry')} onPress={capture.retrySave} />
    </BottomActionBar>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('saveProblem.title')}
        message={t('saveProblem.message')}
      />
    </Screen>
  );
}

SaveProblem.propTypes = {
  capture: capturePropType.isRequired,
};

export default SaveProblem;
