/** Shown in place of trends or sessions while there are none. */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import { spacing } from '../../design-system/spacing';
import TrendIllustration from './TrendIllustration';

const styles = StyleSheet.create({
  content: { padding: spacing.md, gap: spacing.xs },
  action: { marginTop: spacing.dense },
});

function NoSessionsState({ message = undefined }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <Card padding="none">
      <TrendIllustration />
      <View style={styles.content}>
        <AppText role="heading" variant="title2">
          {t('empty.title')}
        </AppText>
        <AppText color="textSecondary">{message ?? t('empty.message')}</AppText>
        <Button
          label={t('startPractice')}
          onPress={() => navigation.navigate('Practice')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

NoSessionsState.propTypes = {
  message: PropTypes.string,
};

export default NoSessionsState;
