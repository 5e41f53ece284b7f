/** The space that clips take on this phone, and when they upload. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import ListCard from '../../design-system/components/ListCard';
import ListRow from '../../design-system/components/ListRow';
import SwitchRow from '../../design-system/components/SwitchRow';
import useRecordQuery from '../../hooks/useRecordQuery';
import useSettings from '../../hooks/useSettings';
import formatFileSize from '../../i18n/formatFileSize';
import ClipStorageSheet from './ClipStorageSheet';

function ClipsCard({ isSignedIn }) {
  const { t } = useTranslation('profile');
  const { data: usage, status, reload } = useRecordQuery(useServices().clips.getClipUsage);
  const { isClipUploadWifiOnly, updateSettings } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          hasChevron
          testID="clip-storage-row"
          icon="videocam-outline"
          title={t('clips.title')}
          value={usage && formatFileSize(usage.uploaded.sizeBytes + usage.localOnly.sizeBytes)}
          subtitle={status === 'error' ? t('clips.loadError') : undefined}
          onPress={status === 'error' ? reload : () => setIsSheetOpen(true)}
        />
        {isSignedIn && (
          <SwitchRow
            icon="wifi-outline"
            title={t('clips.wifiOnly')}
            isOn={isClipUploadWifiOnly}
            onChange={isOn => updateSettings({ isClipUploadWifiOnly: isOn })}
          />
        )}
      </ListCard>
      {isSheetOpen && usage && (
        <ClipStorageSheet usage={usage} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

ClipsCard.propTypes = {
  isSignedIn: PropTypes.bool.isRequired,
};

export default ClipsCard;
