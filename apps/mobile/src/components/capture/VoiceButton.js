/** The switch that mutes everything spoken. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import IconButton from '../../design-system/components/IconButton';
import useSettings from '../../hooks/useSettings';

function VoiceButton({ variant = 'surface' }) {
  const { t } = useTranslation('capture');
  const isEnabled = useSettings(settings => settings.isVoiceEnabled);
  const updateSettings = useSettings(settings => settings.updateSettings);
  return (
    <IconButton
      role="switch"
      aria-checked={isEnabled}
      variant={variant}
      icon={isEnabled ? 'volume-high' : 'volume-mute'}
      label={t('voice')}
      onPress={() => updateSettings({ isVoiceEnabled: !isEnabled })}
    />
  );
}

VoiceButton.propTypes = {
  variant: PropTypes.oneOf(['surface', 'overlay']),
};

export default VoiceButton;
