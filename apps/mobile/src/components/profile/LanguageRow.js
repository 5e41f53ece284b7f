/** The current language, and a sheet to choose one or to follow the phone. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomSheet from '../../design-system/components/BottomSheet';
import Icon from '../../design-system/components/Icon';
import ListRow from '../../design-system/components/ListRow';
import { LANGUAGES } from '../../domain/settings';
import useSettings from '../../hooks/useSettings';

const SYSTEM_OPTION = 'system';

export default function LanguageRow() {
  const { t } = useTranslation('profile');
  const { language, choices, updateSettings } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = choices.language ?? SYSTEM_OPTION;

  const selectOption = option => {
    setIsSheetOpen(false);
    updateSettings({ language: option === SYSTEM_OPTION ? undefined : option });
  };

  return (
    <>
      <ListRow
        hasChevron
        testID="language-row"
        icon="language-outline"
        title={t('language.title')}
        value={t(`language.${language}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('language.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" aria-label={t('language.title')}>
          {[SYSTEM_OPTION, ...LANGUAGES].map(option => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === selectedOption}
              title={t(`language.${option}`)}
              trailing={
                option === selectedOption && <Icon name="checkmark-circle" color="secondary" />
              }
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
