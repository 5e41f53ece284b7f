/** The tempo trainer: ticks, haptics and a pendulum for start, top and impact. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import BpmCard from '../../components/tempo/BpmCard';
import MeasuredTempoCard from '../../components/tempo/MeasuredTempoCard';
import TempoPendulum from '../../components/tempo/TempoPendulum';
import TickTimes from '../../components/tempo/TickTimes';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Chip from '../../design-system/components/Chip';
import ControlRow from '../../design-system/components/ControlRow';
import Screen from '../../design-system/components/Screen';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import TitleHeader from '../../design-system/components/TitleHeader';
import { spacing } from '../../design-system/spacing';
import { TEMPO_RATIOS } from '../../domain/settings';
import { computeTempoTiming } from '../../domain/tempo';
import useSettings from '../../hooks/useSettings';
import useTempoTrainer from '../../hooks/useTempoTrainer';

const PENDULUM_HEIGHT_FRACTION = 0.3;
const RATIO_OPTIONS = TEMPO_RATIOS.map(ratio => ({ value: ratio, label: ratio }));
const OUTPUT_SWITCHES = [
  { labelKey: 'sound', settingName: 'isTempoSoundEnabled' },
  { labelKey: 'haptics', settingName: 'isTempoHapticsEnabled' },
];

const styles = StyleSheet.create({
  ratioCard: { paddingVertical: spacing.xs },
});

export default function TempoTrainerScreen() {
  const { t } = useTranslation('tempo');
  const { height: windowHeight } = useWindowDimensions();
  const settings = useSettings();
  const { isPlaying, cycleStartTime, togglePlayback } = useTempoTrainer();
  const { tempoBpm, tempoRatio, updateSettings } = settings;
  const timing = computeTempoTiming({ bpm: tempoBpm, ratio: tempoRatio });

  const header = (
    <TitleHeader title={t('title')}>
      {OUTPUT_SWITCHES.map(({ labelKey, settingName }) => (
        <Chip
          key={settingName}
          role="switch"
          aria-checked={settings[settingName]}
          label={t(labelKey)}
          icon={settings[settingName] ? 'checkmark-circle' : 'ellipse-outline'}
          iconColor={settings[settingName] ? 'success' : 'textSecondary'}
          onPress={() => updateSettings({ [settingName]: !settings[settingName] })}
        />
      ))}
    </TitleHeader>
  );

  const footer = (
    <BottomActionBar>
      <Button
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'stop' : 'start')}
        onPress={togglePlayback}
      />
    </BottomActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <Card variant="overlay" padding="dense">
        <TempoPendulum
          height={PENDULUM_HEIGHT_FRACTION * windowHeight}
          timing={timing}
          isPlaying={isPlaying}
          cycleStartTime={cycleStartTime}
        />
        <TickTimes topMs={timing.topMs} impactMs={timing.impactMs} />
      </Card>
      <BpmCard bpm={tempoBpm} onChange={bpm => updateSettings({ tempoBpm: bpm })} />
      <Card padding="horizontal" style={styles.ratioCard}>
        <ControlRow title={t('ratio')} subtitle={t('ratioDescription')} controlWidth={132}>
          <SegmentedControl
            label={t('ratio')}
            options={RATIO_OPTIONS}
            value={tempoRatio}
            onChange={ratio => updateSettings({ tempoRatio: ratio })}
          />
        </ControlRow>
      </Card>
      <MeasuredTempoCard />
    </Screen>
  );
}
