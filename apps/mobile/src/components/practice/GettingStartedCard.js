/** Practice home before today's first putt: where the phone goes, and the three steps. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Illustration from '../../design-system/components/Illustration';
import ListRow from '../../design-system/components/ListRow';
import { radii, spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import useFormatter from '../../hooks/useFormatter';
import StepNumber from './StepNumber';

const STEP_KEYS = ['place', 'aim', 'putt'];

const styles = StyleSheet.create({
  picture: { aspectRatio: 358 / 184 },
  // Centred on the dimension line that the illustration draws from the phone to the ball.
  rangeAnchor: {
    position: 'absolute',
    left: 0,
    width: '78%',
    top: '79%',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  range: {
    paddingHorizontal: spacing.dense,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: fixedColors.overlay,
  },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.dense, paddingBottom: spacing.xs },
  title: { fontSize: 22 },
  message: { marginBottom: spacing.xs },
});

function GettingStartedCard({ hasSteps }) {
  const { t } = useTranslation('practice');
  const range = t(`empty.range.${useFormatter().units}`);
  return (
    <Card padding="none">
      <View aria-hidden style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <Illustration name="phone-placement" />
        </View>
        <View style={styles.rangeAnchor}>
          <View style={styles.range}>
            <AppText variant="label" color="onOverlay" allowFontScaling={false}>
              {range}
            </AppText>
          </View>
        </View>
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="title2" style={styles.title}>
          {t('empty.title')}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" style={styles.message}>
          {t('empty.message')}
        </AppText>
        {hasSteps &&
          STEP_KEYS.map((key, index) => (
            <ListRow
              key={key}
              leading={<StepNumber number={index + 1} />}
              title={t(`empty.${key}.title`)}
              subtitle={t(`empty.${key}.message`, { range })}
            />
          ))}
      </View>
    </Card>
  );
}

GettingStartedCard.propTypes = {
  hasSteps: PropTypes.bool.isRequired,
};

export default GettingStartedCard;
