/** Frees clip storage. Clips that exist only on this phone need a confirmation. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/RuntimeContext';
import AppText from '../../design-system/components/AppText';
import BottomSheet from '../../design-system/components/BottomSheet';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import InlineError from '../../design-system/components/InlineError';
import ListRow from '../../design-system/components/ListRow';
import useAsyncAction from '../../hooks/useAsyncAction';
import useToast from '../../hooks/useToast';
import formatFileSize from '../../i18n/formatFileSize';

const GROUP_ICONS = { uploaded: 'cloud-done-outline', localOnly: 'phone-portrait-outline' };

function ClipStorageSheet({ usage, onClose }) {
  const { t } = useTranslation('profile');
  const { clips } = useServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const groups = Object.keys(GROUP_ICONS).filter(group => usage[group].count > 0);

  const {
    runAction: removeClips,
    isRunning,
    error,
  } = useAsyncAction(async () => {
    await (isConfirming ? clips.removeAllClips() : clips.removeUploadedClips());
    onClose();
    showToast({ message: t('clips.removed') });
  });

  const confirmation = (
    <>
      <AppText color="textSecondary">
        {t('clips.confirmMessage', { count: usage.localOnly.count })}
      </AppText>
      <ButtonRow hasEqualWidths>
        <Button variant="tonal" label={t('common:cancel')} onPress={() => setIsConfirming(false)} />
        <Button
          variant="destructive"
          label={t('common:delete')}
          isLoading={isRunning}
          onPress={removeClips}
        />
      </ButtonRow>
    </>
  );

  const overview = (
    <>
      <AppText color="textSecondary">
        {t(groups.length > 0 ? 'clips.description' : 'clips.empty')}
      </AppText>
      <View>
        {groups.map(group => (
          <ListRow
            key={group}
            icon={GROUP_ICONS[group]}
            title={t(`clips.${group}`)}
            subtitle={t('clips.count', { count: usage[group].count })}
            value={formatFileSize(usage[group].sizeBytes)}
          />
        ))}
      </View>
      {usage.uploaded.count > 0 && (
        <Button label={t('clips.removeUploaded')} isLoading={isRunning} onPress={removeClips} />
      )}
      {usage.localOnly.count > 0 && (
        <Button
          variant="destructive"
          label={t('clips.removeAll')}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isOpen
      title={t(isConfirming ? 'clips.confirmTitle' : 'clips.title')}
      onClose={onClose}
    >
      {isConfirming ? confirmation : overview}
      {error && <InlineError message={t('storageError')} />}
    </BottomSheet>
  );
}

ClipStorageSheet.propTypes = {
  usage: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default ClipStorageSheet;
