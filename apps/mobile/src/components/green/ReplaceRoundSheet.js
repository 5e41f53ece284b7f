/** Asks before a new round ends the 18-hole round in progress. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../design-system/components/ConfirmSheet';

function ReplaceRoundSheet({ launcher }) {
  const { t } = useTranslation('green');
  return (
    <ConfirmSheet
      isOpen={launcher.isConfirming}
      title={t('replace.title')}
      message={t('replace.message')}
      confirmLabel={t('replace.confirm')}
      onConfirm={launcher.confirmRound}
      onCancel={launcher.cancelRound}
    />
  );
}

ReplaceRoundSheet.propTypes = {
  launcher: PropTypes.shape({
    isConfirming: PropTypes.bool.isRequired,
    confirmRound: PropTypes.func.isRequired,
    cancelRound: PropTypes.func.isRequired,
  }).isRequired,
};

export default ReplaceRoundSheet;
