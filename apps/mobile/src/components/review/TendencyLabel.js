/** "Pushes right →" in the side's colour, or a neutral text when the putts show no tendency. */

import AppText from '../../design-system/components/AppText';
import { MISS_SIDE_COLORS } from '../../design-system/themes';
import useTendency from '../../hooks/useTendency';
import { puttsPropType } from './propTypes';

function TendencyLabel({ putts, ...textProps }) {
  const { text, side } = useTendency(putts);
  return (
    <AppText
      variant="headline"
      color={side ? MISS_SIDE_COLORS[side] : 'textPrimary'}
      aria-label={text}
      {...textProps}
    >
      {side === 'left' && '←\u00A0'}
      {text}
      {side === 'right' && '\u00A0→'}
    </AppText>
  );
}

TendencyLabel.propTypes = {
  putts: puttsPropType.isRequired,
};

export default TendencyLabel;
