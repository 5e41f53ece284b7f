/** Shares a putt's clip file. For a free user it is locked, and opens the Premium sheet. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Button from '../../design-system/components/Button';
import usePremium from '../../hooks/usePremium';
import useShareAction from '../../hooks/useShareAction';

function ExportClipButton({ puttIndex, uri = null }) {
  const { t } = useTranslation('replay');
  const { isPremium, openPremiumSheet } = usePremium();
  const { isSharing, runShare } = useShareAction();
  const fileName = `holeward-putt-${puttIndex}.mp4`;
  const exportClip = () =>
    runShare(sharing => sharing.shareFile({ uri, fileName, mimeType: 'video/mp4' }));
  return (
    <Button
      variant="tonal"
      icon="download-outline"
      trailingIcon={isPremium ? undefined : 'lock-closed'}
      label={t('export')}
      aria-label={t(isPremium ? 'export' : 'exportLocked')}
      isDisabled={!uri}
      isLoading={isSharing}
      onPress={isPremium ? exportClip : openPremiumSheet}
    />
  );
}

ExportClipButton.propTypes = {
  puttIndex: PropTypes.number.isRequired,
  uri: PropTypes.string,
};

export default ExportClipButton;
