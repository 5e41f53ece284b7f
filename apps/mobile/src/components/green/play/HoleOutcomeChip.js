/** Says how a hole of an 18-hole round ended. It shows nothing while the hole goes on. */

import { useTranslation } from 'react-i18next';
import Chip from '../../../design-system/components/Chip';
import { judgeStroke } from '../../../domain/green/roundRules';
import { strokePropType } from '../propTypes';

function HoleOutcomeChip({ stroke }) {
  const { t } = useTranslation('green');
  const { puttNumber } = stroke.lie;
  switch (judgeStroke(stroke, 'play18')) {
    case 'holed':
      return (
        <Chip
          icon="flag"
          iconColor="primaryText"
          label={t('result.score', { count: puttNumber })}
        />
      );
    case 'conceded':
      return (
        <Chip
          icon="checkmark-circle"
          iconColor="success"
          label={`${t('result.conceded')} · ${t('result.score', { count: puttNumber + 1 })}`}
        />
      );
    case 'limitReached':
      return <Chip icon="hand-left" label={t('result.limitReached', { count: puttNumber })} />;
    default:
      return null;
  }
}

HoleOutcomeChip.propTypes = {
  stroke: strokePropType.isRequired,
};

export default HoleOutcomeChip;
