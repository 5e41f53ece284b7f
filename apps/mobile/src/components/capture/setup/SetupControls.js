/** Setup's top bar, nudge controls and panel. */

import { useEffect, useMemo } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { assessFraming } from '../../../analysis/framing/assessFraming';
import AppText from '../../../design-system/components/AppText';
import Button from '../../../design-system/components/Button';
import ButtonRow from '../../../design-system/components/ButtonRow';
import IconButton from '../../../design-system/components/IconButton';
import { getAimStep } from '../../../domain/capture/aimState';
import useAnnouncement from '../../../hooks/useAnnouncement';
import useSettings from '../../../hooks/useSettings';
import CameraPanel from '../CameraPanel';
import CameraTopBar from '../CameraTopBar';
import CaptureNotices from '../CaptureNotices';
import { captureStorePropType } from '../propTypes';
import FramingChecklist from './FramingChecklist';
import NudgeBar from './NudgeBar';

function SetupControls({ store, otherPosition = undefined }) {
  const { t } = useTranslation('capture');
  const updateSettings = useSettings(settings => settings.updateSettings);
  const step = useStore(store, state => getAimStep(state.aim));
  const hasPhoneMoved = useStore(store, state => state.machine.hasPhoneMoved);
  const framing = useStore(store, state => state.framing);
  const assessment = useMemo(() => framing && assessFraming(framing), [framing]);
  const { dispatchEvent, relockBall } = store.getState();
  const isConfirming = hasPhoneMoved && step === 'complete';
  const stepKey = `setup.steps.${isConfirming ? 'phoneMoved' : step}`;
  const hasLine = step === 'complete' && assessment?.checks.target.problem !== 'targetAboveHorizon';

  useEffect(relockBall, [relockBall]);
  useAnnouncement(t(`${stepKey}.title`));

  const resetAim = () => dispatchEvent({ type: 'aimReset' });

  const switchCamera = () => {
    resetAim();
    updateSettings({ cameraPosition: otherPosition });
  };

  const actions = (
    <ButtonRow>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('setup.reset')}
        isDisabled={step === 'ball'}
        onPress={resetAim}
      />
      {step === 'ballNotFound' ? (
        <Button
          testID="skip-ball"
          label={t('setup.skipBall')}
          onPress={() => dispatchEvent({ type: 'ballSkipped' })}
        />
      ) : (
        <Button
          testID="start-putting"
          label={t(isConfirming ? 'setup.confirmLine' : 'setup.start')}
          isDisabled={!hasLine}
          onPress={() => dispatchEvent({ type: 'startPressed' })}
        />
      )}
    </ButtonRow>
  );

  return (
    <>
      <CameraTopBar store={store}>
        {otherPosition && (
          <IconButton
            variant="overlay"
            icon="camera-reverse"
            label={t(`setup.useCamera.${otherPosition}`)}
            onPress={switchCamera}
          />
        )}
      </CameraTopBar>
      {step === 'complete' && <NudgeBar store={store} />}
      <CameraPanel variant="surface" actions={actions}>
        <View>
          <AppText role="heading" variant="title2">
            {t(`${stepKey}.title`)}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`${stepKey}.message`)}
          </AppText>
        </View>
        <FramingChecklist assessment={assessment} ballRangeM={framing?.ball?.rangeM} />
        <CaptureNotices store={store} />
      </CameraPanel>
    </>
  );
}

SetupControls.propTypes = {
  store: captureStorePropType.isRequired,
  otherPosition: PropTypes.oneOf(['back', 'front']),
};

export default SetupControls;
