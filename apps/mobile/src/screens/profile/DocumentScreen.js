/** About, Privacy or Terms, by `route.params.name`. */

import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import AppIcon from '../../design-system/components/AppIcon';
import AppText from '../../design-system/components/AppText';
import ListCard from '../../design-system/components/ListCard';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import { spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.md, gap: spacing.xs },
  section: { paddingVertical: spacing.md, gap: spacing.xs },
});

export default function DocumentScreen() {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { name } = useRoute().params;
  const sections = Object.values(t(`${name}.sections`, { returnObjects: true }));

  return (
    <Screen header={<NavigationHeader title={t(`${name}.title`)} onLeave={navigation.goBack} />}>
      {name === 'about' && (
        <View style={styles.brand}>
          <AppIcon size={80} />
          <AppText variant="title2">{t('common:appName')}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t('about.version', { version })}
          </AppText>
        </View>
      )}
      <ListCard>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="headline">
              {heading}
            </AppText>
            <AppText color="textSecondary">{body}</AppText>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}
