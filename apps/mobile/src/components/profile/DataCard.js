/** Export, sign-out and deletion. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import ListCard from '../../design-system/components/ListCard';
import ListRow from '../../design-system/components/ListRow';
import useCsvExport from '../../hooks/useCsvExport';
import DeleteDataSheet from './DeleteDataSheet';
import SignOutSheet from './SignOutSheet';

function DataCard({ isSignedIn }) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const { exportCsv, isExporting } = useCsvExport();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      <ListCard>
        <ListRow
          testID="export-row"
          icon="download-outline"
          title={t('export.title')}
          value={t('export.format')}
          hasChevron={!isExporting}
          trailing={isExporting && <ActivityIndicator color={colors.textSecondary} />}
          isDisabled={isExporting}
          onPress={exportCsv}
        />
        {isSignedIn && (
          <ListRow
            testID="sign-out-row"
            icon="log-out-outline"
            title={t('signOut.label')}
            onPress={() => setOpenSheetName('signOut')}
          />
        )}
        <ListRow
          testID="delete-data-row"
          icon="trash-outline"
          color="error"
          title={t(isSignedIn ? 'deleteAccount.label' : 'deleteGuestData.label')}
          onPress={() => setOpenSheetName('delete')}
        />
      </ListCard>
      {openSheetName === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheetName === 'delete' && <DeleteDataSheet onClose={closeSheet} />}
    </>
  );
}

DataCard.propTypes = {
  isSignedIn: PropTypes.bool.isRequired,
};

export default DataCard;
