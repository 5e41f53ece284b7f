/** The sheet that every locked control opens. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/RuntimeContext';
import BottomSheet from '../../design-system/components/BottomSheet';
import PremiumOffer from './PremiumOffer';

export default function PremiumSheet() {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const { isSheetOpen, closeSheet } = useStore(useStores().premium);

  const openDocument = name => {
    closeSheet();
    navigation.navigate('Document', { name });
  };

  return (
    <BottomSheet
      isOpen={isSheetOpen}
      eyebrow={t('eyebrow')}
      title={t('title')}
      onClose={closeSheet}
    >
      <PremiumOffer onOpenDocument={openDocument} />
    </BottomSheet>
  );
}
