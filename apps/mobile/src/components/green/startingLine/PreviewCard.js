/** The chosen green's picture, above the beta notice. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Badge from '../../../design-system/components/Badge';
import Card from '../../../design-system/components/Card';
import { spacing } from '../../../design-system/spacing';
import useLayoutSize from '../../../hooks/useLayoutSize';
import { greenSettingsPropType } from '../propTypes';
import GreenPreview from '../scene/GreenPreview';

const styles = StyleSheet.create({
  picture: { height: 120 },
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  noticeText: { flex: 1 },
});

function PreviewCard({ settings }) {
  const { t } = useTranslation('green');
  const { size, onLayout } = useLayoutSize();
  return (
    <Card padding="none">
      <View style={styles.picture} onLayout={onLayout}>
        {size && <GreenPreview {...size} {...settings} />}
      </View>
      <View style={styles.notice}>
        <Badge label={t('startingLine.beta')} />
        <AppText variant="caption" color="textSecondary" style={styles.noticeText}>
          {t('startingLine.betaNotice')}
        </AppText>
      </View>
    </Card>
  );
}

PreviewCard.propTypes = {
  settings: greenSettingsPropType.isRequired,
};

export default PreviewCard;
