/** Makes the fakes' output audible and visible in a browser. */

import { toPng } from 'html-to-image';

export function createAudioPlayer({ header, samples, repeatCount }) {
  const wavFile = new Blob([header, ...Array(repeatCount).fill(samples)], { type: 'audio/wav' });
  const element = Object.assign(new Audio(), { loop: true, autoplay: true });
  return {
    playLoop() {
      element.src = URL.createObjectURL(wavFile);
    },
    setVolume(volume) {
      element.volume = volume;
    },
    releaseSound() {
      const url = element.src;
      element.removeAttribute('src');
      element.load();
      URL.revokeObjectURL(url);
    },
  };
}

export function speakUtterance({ text, language }) {
  speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language }));
}

export function captureElement(element, { widthPx }) {
  return toPng(element, { pixelRatio: widthPx / element.offsetWidth });
}
