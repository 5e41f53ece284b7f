import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import ControlRow from '../../design-system/components/ControlRow';
import Avatar from './Avatar';

export default function GuestCard() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <Card padding="dense">
      <ControlRow leading={<Avatar />} title={t('guest.title')} subtitle={t('guest.description')}>
        <Button
          isCompact
          testID="open-sign-in"
          variant="tonal"
          label={t('guest.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ControlRow>
    </Card>
  );
}
