/** Offers to resume or end a session that was left open today. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import Card from '../../design-system/components/Card';
import IconTile from '../../design-system/components/IconTile';
import ListRow from '../../design-system/components/ListRow';
import { spacing } from '../../design-system/spacing';
import useFormatter from '../../hooks/useFormatter';

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, gap: spacing.xs },
});

function OpenSessionCard({ startedAt, onResume, onEnd }) {
  const { t } = useTranslation('practice');
  const time = useFormatter().formatDate(new Date(startedAt), 'time');
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="pause" size={40} />}
        title={t('openSession.title')}
        subtitle={t('openSession.message', { time })}
      />
      <ButtonRow hasEqualWidths>
        <Button
          isCompact
          variant="tonal"
          icon="stop"
          label={t('capture:end.action')}
          onPress={onEnd}
        />
        <Button
          isCompact
          variant="tonal"
          icon="play"
          label={t('capture:resume')}
          onPress={onResume}
        />
      </ButtonRow>
    </Card>
  );
}

OpenSessionCard.propTypes = {
  startedAt: PropTypes.string.isRequired,
  onResume: PropTypes.func.isRequired,
  onEnd: PropTypes.func.isRequired,
};

export default OpenSessionCard;
