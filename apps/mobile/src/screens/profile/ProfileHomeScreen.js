/** The account, the subscription, preferences, and the user's data. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AccountCard from '../../components/profile/AccountCard';
import ClipsCard from '../../components/profile/ClipsCard';
import DataCard from '../../components/profile/DataCard';
import GuestCard from '../../components/profile/GuestCard';
import PlanCard from '../../components/profile/PlanCard';
import PreferencesCard from '../../components/profile/PreferencesCard';
import ListCard from '../../design-system/components/ListCard';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import TitleHeader from '../../design-system/components/TitleHeader';
import useAccount from '../../hooks/useAccount';

const DOCUMENT_ICONS = {
  about: 'information-circle-outline',
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
};

export default function ProfileHomeScreen() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const email = useAccount(account => account.user?.email);

  return (
    <Screen header={<TitleHeader title={t('title')} />}>
      {email ? <AccountCard email={email} /> : <GuestCard />}
      <PlanCard />
      <PreferencesCard />
      <ClipsCard isSignedIn={Boolean(email)} />
      <DataCard isSignedIn={Boolean(email)} />
      <ListCard>
        {Object.entries(DOCUMENT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            hasChevron
            icon={icon}
            title={t(`documents:${name}.title`)}
            onPress={() => navigation.navigate('Document', { name })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
