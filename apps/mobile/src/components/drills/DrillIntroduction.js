/** A drill's rules and personal best, shown before the camera opens. */

import PropTypes from 'prop-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import ListRow from '../../design-system/components/ListRow';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import { spacing } from '../../design-system/spacing';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useFormatter from '../../hooks/useFormatter';
import { getRuleValues } from '../../i18n/drillText';
import StepNumber from '../practice/StepNumber';
import DrillIllustration from './DrillIllustration';
import PersonalBestCard from './PersonalBestCard';
import { drillTypePropType } from './propTypes';

const RULE_KEYS = ['setup', 'scoring', 'progression'];

const styles = StyleSheet.create({
  illustration: { height: 208 },
  shortIllustration: { height: 96 },
  rules: { padding: spacing.md, paddingBottom: spacing.sm },
  purpose: { marginBottom: spacing.sm },
});

function DrillIntroduction({ drillType, onStart }) {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const ruleValues = getRuleValues(t, useFormatter());

  const header = (
    <NavigationHeader
      title={t(`${drillType}.title`)}
      subtitle={t(`${drillType}.skill`)}
      leaveKind="close"
      onLeave={() => navigation.goBack()}
    />
  );

  const footer = (
    <BottomActionBar>
      <Button testID="start-drill" icon="play" label={t('start')} onPress={onStart} />
    </BottomActionBar>
  );

  return (
    <Screen testID="drill-introduction" header={header} footer={footer}>
      <Card padding="none">
        <DrillIllustration
          drillType={drillType}
          style={isShortScreen ? styles.shortIllustration : styles.illustration}
        />
        <View style={styles.rules}>
          <AppText variant={isShortScreen ? 'headline' : 'title2'} style={styles.purpose}>
            {t(`${drillType}.purpose`)}
          </AppText>
          {RULE_KEYS.map((key, index) => (
            <ListRow
              key={key}
              leading={<StepNumber number={index + 1} />}
              title={t(`${drillType}.rules.${key}.title`, ruleValues)}
              subtitle={t(`${drillType}.rules.${key}.message`, ruleValues)}
            />
          ))}
        </View>
      </Card>
      <PersonalBestCard drillType={drillType} />
    </Screen>
  );
}

DrillIntroduction.propTypes = {
  drillType: drillTypePropType.isRequired,
  onStart: PropTypes.func.isRequired,
};

export default DrillIntroduction;
