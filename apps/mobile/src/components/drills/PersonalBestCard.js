/** A drill's highest score and its date. */

import { useTranslation } from 'react-i18next';
import Card from '../../design-system/components/Card';
import IconTile from '../../design-system/components/IconTile';
import ListRow from '../../design-system/components/ListRow';
import MetricValue from '../../design-system/components/MetricValue';
import Notice from '../../design-system/components/Notice';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';
import usePersonalBest from '../../hooks/drills/usePersonalBest';
import useFormatter from '../../hooks/useFormatter';
import { formatScoreUnit } from '../../i18n/drillText';
import { drillTypePropType } from './propTypes';

const SKELETON_HEIGHTS = [82];

function PersonalBestCard({ drillType }) {
  const { t } = useTranslation('drills');
  const { formatDay } = useFormatter();
  const { bestSession, bestScore, status, reload } = usePersonalBest(drillType);

  if (status === 'loading') {
    return <SkeletonLoader heights={SKELETON_HEIGHTS} />;
  }
  if (status === 'error') {
    return (
      <Notice
        tone="error"
        message={t('best.error')}
        actionLabel={t('common:retry')}
        onAction={reload}
      />
    );
  }
  return (
    <Card accessible testID="personal-best" padding="dense">
      <ListRow
        leading={<IconTile icon={bestSession ? 'trophy' : 'trophy-outline'} size={44} />}
        title={t('best.title')}
        subtitle={bestSession ? formatDay(bestSession.startedAt) : t('best.none')}
        trailing={
          bestSession && (
            <MetricValue size={44} value={bestScore} unit={formatScoreUnit(t, drillType)} />
          )
        }
      />
    </Card>
  );
}

PersonalBestCard.propTypes = {
  drillType: drillTypePropType.isRequired,
};

export default PersonalBestCard;
