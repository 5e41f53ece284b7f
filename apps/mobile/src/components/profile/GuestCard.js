import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import ListRow from '../../design-system/components/ListRow';
import Avatar from './Avatar';

export default function GuestCard() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <Card padding="dense">
      <ListRow
        leading={<Avatar />}
        title={t('guest.title')}
        subtitle={t('guest.description')}
        trailing={
          <Button
            isCompact
            testID="open-sign-in"
            variant="tonal"
            label={t('guest.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        }
      />
    </Card>
  );
}
