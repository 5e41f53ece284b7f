import { useTranslation } from 'react-i18next';
import { summarizeRound, summarizeStrokes } from '../../domain/green/roundStatistics';
import { formatMeanMiss } from '../../i18n/greenText';
import useFormatter from '../useFormatter';

/** Returns a round's one-line `title` and its three main `statistics`. */
export default function useRoundTotals(round, strokes) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const isPractice = round.mode === 'practice';
  const summary = isPractice ? summarizeStrokes(strokes) : summarizeRound(round);
  const commonStatistics = [
    { name: 'total', label: t('totalPutts'), value: summary.puttCount },
    {
      name: 'holed-percentage',
      label: t('puttsHoled'),
      value: Math.round(summary.holedPct),
      unit: '%',
    },
  ];

  if (isPractice) {
    const meanMiss = formatMeanMiss(formatter, summary.meanMissM);
    return {
      title: t('summary.practiceShareTitle', summary),
      statistics: [...commonStatistics, { name: 'mean-miss', label: t('meanMiss'), ...meanMiss }],
    };
  }
  return {
    title: t('summary.shareTitle', {
      putts: t('common:puttCount', { count: summary.puttCount }),
      holes: t('summary.holeCount', { count: summary.completeHoleCount }),
    }),
    statistics: [
      ...commonStatistics,
      { name: 'one-putts', label: t('summary.onePutts'), value: summary.onePuttCount },
    ],
  };
}
