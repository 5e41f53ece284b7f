import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/RuntimeContext';
import buildPuttCsv from '../services/records/puttCsv';
import useShareAction from './useShareAction';
import useToast from './useToast';

/** Opens the share sheet with every putt as a CSV file. */
export default function useCsvExport() {
  const { t } = useTranslation('profile');
  const { records } = useServices();
  const { isSharing, runShare } = useShareAction();
  const showToast = useToast();

  async function shareCsv(sharing) {
    const text = await buildPuttCsv(records);
    if (text === null) {
      showToast({ tone: 'info', message: t('export.empty') });
      return;
    }
    const fileName = `holeward-putts-${format(Date.now(), 'yyyy-MM-dd')}.csv`;
    await sharing.shareTextFile({ text, fileName, mimeType: 'text/csv' });
  }

  return { exportCsv: () => runShare(shareCsv), isExporting: isSharing };
}
