/** "← L", "R →" or "On line" in the side's colour, with an optional amount such as "7.3 cm". */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { MISS_SIDE_COLORS } from '../themes';
import AppText from './AppText';

function DirectionLabel({ side, amount = '', ...textProps }) {
  const { t } = useTranslation();
  return (
    <AppText
      variant="label"
      color={MISS_SIDE_COLORS[side]}
      aria-label={t(`directionSpoken.${side}`, { amount }).trim()}
      {...textProps}
    >
      {t(`direction.${side}`, { amount }).trim()}
    </AppText>
  );
}

DirectionLabel.propTypes = {
  side: PropTypes.oneOf(Object.keys(MISS_SIDE_COLORS)).isRequired,
  amount: PropTypes.string,
};

export default DirectionLabel;
