/** The close button and the putt's chips, on a scrim that keeps the status bar legible. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import Chip from '../../design-system/components/Chip';
import FocusedStatusBar from '../../design-system/components/FocusedStatusBar';
import IconButton from '../../design-system/components/IconButton';
import { sizes, spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import { puttPropType } from './propTypes';

export const REPLAY_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

const styles = StyleSheet.create({
  scrim: { position: 'absolute' },
  row: {
    height: REPLAY_HEADER_HEIGHT,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { marginRight: 'auto' },
});

function ReplayHeader({ putt }) {
  const { t } = useTranslation('replay');
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <FocusedStatusBar />
      <Svg width="100%" height={top + REPLAY_HEADER_HEIGHT} style={styles.scrim}>
        <Defs>
          <LinearGradient id="replayScrim" x2={0} y2={1}>
            <Stop offset={0} stopColor={fixedColors.overlay} stopOpacity={0.7} />
            <Stop offset={1} stopColor={fixedColors.overlay} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#replayScrim)" />
      </Svg>
      <View style={[styles.row, { marginTop: top }]}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common:close')}
          onPress={() => navigation.goBack()}
        />
        <Chip
          accessible
          role="heading"
          variant="overlay"
          label={t('session:putt.title', { index: putt.index })}
          style={styles.title}
        />
        {Boolean(putt.captureFps) && (
          <Chip
            variant="overlay"
            icon="videocam"
            iconColor="success"
            label={t('frameRate', { fps: Math.round(putt.captureFps) })}
          />
        )}
      </View>
    </View>
  );
}

ReplayHeader.propTypes = {
  putt: puttPropType.isRequired,
};

export default ReplayHeader;
