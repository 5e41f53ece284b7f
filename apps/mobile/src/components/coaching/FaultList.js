/** "What to work on": the ranked faults, or a card that says there are none. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import SectionHeader from '../../design-system/components/SectionHeader';
import useFaultText from '../../hooks/progress/useFaultText';
import { formatNumber } from '../../i18n/createFormatter';
import FindingCard from './FindingCard';
import { faultPropType } from './propTypes';

const MIN_DISPLAYED_PUTTS_COST = 0.1;

function FaultList({ faults, puttCount }) {
  const { t } = useTranslation('coaching');
  const { formatBand, formatTitle, formatEvidence } = useFaultText();

  const formatScope = (band, count) =>
    `${band ? formatBand(band) : t('progress:filter.all')} · ${t('common:puttCount', { count })}`;

  const formatCost = ({ puttsCost }) =>
    puttsCost >= MIN_DISPLAYED_PUTTS_COST
      ? t('cost', { amount: formatNumber(puttsCost, 1) })
      : undefined;

  return (
    <>
      <SectionHeader title={t('faultsTitle')} />
      {faults.map((fault, index) => (
        <FindingCard
          key={fault.code}
          rank={index + 1}
          title={formatTitle(fault)}
          scope={formatScope(fault.band, fault.evidence.puttCount)}
          evidence={formatEvidence(fault)}
          cost={formatCost(fault)}
          drillType={fault.drillType}
        />
      ))}
      {faults.length === 0 && (
        <FindingCard
          title={t('noFaults.title')}
          scope={formatScope(null, puttCount)}
          evidence={t('noFaults.message')}
          drillType="streak"
        />
      )}
    </>
  );
}

FaultList.propTypes = {
  faults: PropTypes.arrayOf(faultPropType).isRequired,
  puttCount: PropTypes.number.isRequired,
};

export default FaultList;
