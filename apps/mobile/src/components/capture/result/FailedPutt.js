/** Says that a stroke was not measured, and what to check. */

import { useTranslation } from 'react-i18next';
import AppText from '../../../design-system/components/AppText';
import ListCard from '../../../design-system/components/ListCard';
import ListRow from '../../../design-system/components/ListRow';
import ProblemPicture from '../ProblemPicture';

const CHECKS = [
  { key: 'light', icon: 'sunny-outline' },
  { key: 'box', icon: 'scan-outline' },
  { key: 'view', icon: 'eye-outline' },
];

export default function FailedPutt() {
  const { t } = useTranslation('capture');
  return (
    <>
      <ProblemPicture icon="eye-off" title={t('failed.title')} message={t('common:failedPutt')} />
      <ListCard>
        {CHECKS.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} title={t(`failed.${key}`)} />
        ))}
      </ListCard>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('failed.excluded')}
      </AppText>
    </>
  );
}
