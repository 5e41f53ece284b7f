/** Offers to continue the round in progress. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Button from '../../../design-system/components/Button';
import Card from '../../../design-system/components/Card';
import ListRow from '../../../design-system/components/ListRow';
import { formatRoundProgress } from '../../../i18n/greenText';
import { roundPropType } from '../propTypes';

function ResumeRoundCard({ round, onResume }) {
  const { t } = useTranslation('green');
  return (
    <Card variant="overlay" padding="dense">
      <ListRow
        title={t(`modes.${round.mode}.inProgress`)}
        subtitle={formatRoundProgress(t, round)}
        trailing={<Button isCompact label={t('resume')} onPress={onResume} />}
      />
    </Card>
  );
}

ResumeRoundCard.propTypes = {
  round: roundPropType.isRequired,
  onResume: PropTypes.func.isRequired,
};

export default ResumeRoundCard;
