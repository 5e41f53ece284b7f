/** Asks whether to end the round or to keep it for later. It waits while `isMeasuring`. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../../design-system/components/AppText';
import BottomSheet from '../../../design-system/components/BottomSheet';
import Button from '../../../design-system/components/Button';
import ButtonRow from '../../../design-system/components/ButtonRow';
import { hasPutts } from '../../../domain/green/roundRules';
import { roundPropType } from '../propTypes';

function EndRoundSheet({ isOpen, round, isMeasuring, onEnd, onLeave, onClose }) {
  const { t } = useTranslation('green');
  const isResumable = hasPutts(round);
  const closeAndRun = action => () => {
    onClose();
    action();
  };
  return (
    <BottomSheet isOpen={isOpen} title={t(`modes.${round.mode}.endTitle`)} onClose={onClose}>
      <AppText color="textSecondary">
        {t(isResumable ? `modes.${round.mode}.endMessage` : 'play.emptyEndMessage')}
      </AppText>
      <ButtonRow hasEqualWidths>
        {isResumable ? (
          <Button
            variant="tonal"
            label={t('play.leave')}
            isDisabled={isMeasuring}
            onPress={closeAndRun(onLeave)}
          />
        ) : (
          <Button variant="tonal" label={t('common:cancel')} onPress={onClose} />
        )}
        <Button
          testID="confirm-end-round"
          label={t(`modes.${round.mode}.end`)}
          isLoading={isMeasuring}
          onPress={closeAndRun(onEnd)}
        />
      </ButtonRow>
    </BottomSheet>
  );
}

EndRoundSheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  round: roundPropType.isRequired,
  isMeasuring: PropTypes.bool.isRequired,
  onEnd: PropTypes.func.isRequired,
  onLeave: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default EndRoundSheet;
