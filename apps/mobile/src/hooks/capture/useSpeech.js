import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/RuntimeContext';
import useSettings from '../useSettings';
import useStableCallback from '../useStableCallback';

/** Speaks in the user's language. With the voice muted, only a screen reader gets the text. */
export default function useSpeech() {
  const { speech } = useServices();
  const isVoiceEnabled = useSettings(settings => settings.isVoiceEnabled);
  const language = useSettings(settings => settings.language);
  const [utteranceCount, setUtteranceCount] = useState(0);

  useEffect(() => {
    if (!isVoiceEnabled) {
      speech.stopSpeaking();
    }
  }, [isVoiceEnabled, speech]);

  const speakText = useStableCallback(async text => {
    if (!isVoiceEnabled) {
      AccessibilityInfo.announceForAccessibility(text);
      return;
    }
    setUtteranceCount(count => count + 1);
    await speech.speakText(text, language);
    setUtteranceCount(count => count - 1);
  });

  return { speakText, isSpeaking: utteranceCount > 0 };
}
