/** Says why a clip is not playing, with the action that resolves it where there is one. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import IconTile from '../../design-system/components/IconTile';
import { spacing } from '../../design-system/spacing';
import useAnnouncement from '../../hooks/useAnnouncement';

const NOTICES = {
  failedPutt: { icon: 'eye-off-outline' },
  none: { icon: 'videocam-off-outline' },
  remote: { icon: 'cloud-download-outline', actionKey: 'download' },
  downloading: { icon: 'cloud-download-outline', actionKey: 'download' },
  downloadError: { icon: 'cloud-offline-outline', actionKey: 'common:retry' },
  playbackError: { icon: 'alert-circle-outline', actionKey: 'common:retry' },
};

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

function ClipNotice({ status, onAction }) {
  const { t } = useTranslation('replay');
  const { icon, actionKey } = NOTICES[status];
  const title = t(`clip.${status}.title`);
  useAnnouncement(title);
  return (
    <>
      <View style={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`clip.${status}.message`)}
          </AppText>
        </View>
      </View>
      {actionKey && (
        <Button
          isCompact
          variant="tonal"
          label={t(actionKey)}
          isLoading={status === 'downloading'}
          onPress={onAction}
        />
      )}
    </>
  );
}

ClipNotice.propTypes = {
  status: PropTypes.oneOf(Object.keys(NOTICES)).isRequired,
  onAction: PropTypes.func.isRequired,
};

export default ClipNotice;
