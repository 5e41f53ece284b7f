/** Starting Line: the virtual green's settings, and the way into a round. */

import { useTranslation } from 'react-i18next';
import ReplaceRoundSheet from '../../components/green/ReplaceRoundSheet';
import GreenSettingsCard from '../../components/green/startingLine/GreenSettingsCard';
import ModePicker from '../../components/green/startingLine/ModePicker';
import PreviewCard from '../../components/green/startingLine/PreviewCard';
import ResumeRoundCard from '../../components/green/startingLine/ResumeRoundCard';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import Notice from '../../design-system/components/Notice';
import Screen from '../../design-system/components/Screen';
import TitleHeader from '../../design-system/components/TitleHeader';
import useRoundLauncher from '../../hooks/green/useRoundLauncher';
import useSettings from '../../hooks/useSettings';

export default function StartingLineScreen() {
  const { t } = useTranslation('green');
  const { greenSpeedLevel, greenSlope, greenFirmness, greenMode, updateSettings } = useSettings();
  const launcher = useRoundLauncher('navigate');
  const settings = { speedLevel: greenSpeedLevel, slope: greenSlope, firmness: greenFirmness };

  const footer = (
    <BottomActionBar>
      <Button
        testID="start-round"
        icon="play"
        variant={launcher.openRound ? 'tonal' : 'primary'}
        label={t(`modes.${greenMode}.start`)}
        isDisabled={launcher.status !== 'ready'}
        isLoading={launcher.isStarting}
        onPress={() => launcher.requestRound({ mode: greenMode, settings })}
      />
    </BottomActionBar>
  );

  return (
    <Screen header={<TitleHeader title={t('startingLine.title')} />} footer={footer}>
      {launcher.status === 'error' && (
        <Notice
          tone="error"
          message={t('common:loadError.title')}
          actionLabel={t('common:retry')}
          onAction={launcher.reload}
        />
      )}
      {launcher.openRound && (
        <ResumeRoundCard round={launcher.openRound} onResume={launcher.resumeRound} />
      )}
      <PreviewCard settings={settings} />
      <GreenSettingsCard />
      <ModePicker mode={greenMode} onChange={mode => updateSettings({ greenMode: mode })} />
      <ReplaceRoundSheet launcher={launcher} />
    </Screen>
  );
}
