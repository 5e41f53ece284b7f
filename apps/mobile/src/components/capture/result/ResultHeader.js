/** The putt's number and conditions, the voice switch, and End session. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Chip from '../../../design-system/components/Chip';
import Icon from '../../../design-system/components/Icon';
import PressableScale from '../../../design-system/components/PressableScale';
import { spacing } from '../../../design-system/spacing';
import useFormatter from '../../../hooks/useFormatter';
import { puttPropType } from '../../review/propTypes';
import VoiceButton from '../VoiceButton';

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
});

function ResultHeader({ putt, hasHole, onEditTarget = undefined, onEndSession }) {
  const { t } = useTranslation('capture');
  const { formatTargetDistance, formatStimp } = useFormatter();
  const Titles = onEditTarget ? PressableScale : View;
  const target = t('target', { distance: formatTargetDistance(putt.targetDistanceM).text });
  const stimp = t('common:stimp', { value: formatStimp(putt.stimpFt) });
  return (
    <View style={styles.header}>
      <Titles testID="edit-target" onPress={onEditTarget} style={styles.titles}>
        <AppText variant="title2">{t('result.title', { index: putt.index })}</AppText>
        <AppText variant="caption" color="textSecondary">
          {hasHole ? `${target} · ${stimp}\u00A0` : stimp}
          {onEditTarget && <Icon name="chevron-down" size={11} color="textSecondary" />}
        </AppText>
      </Titles>
      <VoiceButton />
      <Chip label={t('end.action')} onPress={onEndSession} />
    </View>
  );
}

ResultHeader.propTypes = {
  putt: puttPropType.isRequired,
  hasHole: PropTypes.bool.isRequired,
  onEditTarget: PropTypes.func,
  onEndSession: PropTypes.func.isRequired,
};

export default ResultHeader;
