/** Fills the screen when the camera is denied, missing or has failed, or gravity is unknown. */

import PropTypes from 'prop-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import Icon from '../../design-system/components/Icon';
import ListCard from '../../design-system/components/ListCard';
import ListRow from '../../design-system/components/ListRow';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import StepNumber from '../practice/StepNumber';
import ProblemPicture from './ProblemPicture';

const PERMISSION_STEPS = [
  { key: 'open', icon: 'settings-outline' },
  { key: 'allow', icon: 'toggle-outline' },
  { key: 'return', icon: 'golf-outline' },
];

function CameraProblem({ problem, onRetry = undefined }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { camera } = useServices();
  const leaveScreen = () => navigation.goBack();

  const footer = (
    <BottomActionBar>
      <Button
        variant="tonal"
        label={t(problem === 'unavailable' ? 'common:back' : 'camera.notNow')}
        onPress={leaveScreen}
      />
      {problem === 'denied' && (
        <Button
          icon="settings-outline"
          label={t('camera.openSettings')}
          onPress={() => camera.openSettings()}
        />
      )}
      {onRetry && <Button label={t('common:retry')} onPress={onRetry} />}
    </BottomActionBar>
  );

  return (
    <Screen
      header={<NavigationHeader leaveKind="close" title={t('setup.title')} onLeave={leaveScreen} />}
      footer={footer}
    >
      <ProblemPicture
        icon="videocam-off"
        title={t(`camera.${problem}.title`)}
        message={t(`camera.${problem}.message`)}
      />
      {problem === 'denied' && (
        <ListCard>
          {PERMISSION_STEPS.map(({ key, icon }, index) => (
            <ListRow
              key={key}
              leading={<StepNumber number={index + 1} />}
              title={t(`camera.steps.${key}`)}
              trailing={<Icon name={icon} color="textSecondary" />}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}

CameraProblem.propTypes = {
  problem: PropTypes.oneOf(['denied', 'unavailable', 'failed', 'noGravity']).isRequired,
  onRetry: PropTypes.func,
};

export default CameraProblem;
