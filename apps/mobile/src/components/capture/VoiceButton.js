/** The switch that mutes everything spoken. `variant` is that of IconButton or Chip. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Chip from '../../design-system/components/Chip';
import IconButton from '../../design-system/components/IconButton';
import useSettings from '../../hooks/useSettings';

function VoiceButton({ variant = 'surface', hasLabel = false }) {
  const { t } = useTranslation('capture');
  const isEnabled = useSettings(settings => settings.isVoiceEnabled);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const Control = hasLabel ? Chip : IconButton;
  return (
    <Control
      role="switch"
      aria-label={t('voice.label')}
      aria-checked={isEnabled}
      variant={variant}
      icon={isEnabled ? 'volume-high' : 'volume-mute'}
      label={t(isEnabled ? 'voice.on' : 'voice.off')}
      onPress={() => updateSettings({ isVoiceEnabled: !isEnabled })}
    />
  );
}

VoiceButton.propTypes = {
  variant: PropTypes.oneOf(['surface', 'tonal', 'overlay']),
  hasLabel: PropTypes.bool,
};

export default VoiceButton;
