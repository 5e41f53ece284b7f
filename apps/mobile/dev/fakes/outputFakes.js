/** Fakes of services that only produce output. Each records its calls under `controls`. */

export function createFakeHaptics() {
  const impacts = [];
  return {
    triggerImpact: strength => impacts.push({ strength, timeMs: performance.now() }),
    controls: { impacts },
  };
}

export function createFakeKeepAwake() {
  let isActive = false;
  return {
    activateKeepAwake() {
      isActive = true;
    },
    deactivateKeepAwake() {
      isActive = false;
    },
    controls: { isActive: () => isActive },
  };
}

export function createFakeSpeech(onSpeak = () => {}) {
  const utterances = [];
  return {
    async speakText(text, language) {
      utterances.push({ text, language });
      onSpeak({ text, language });
    },
    stopSpeaking: async () => {},
    controls: { utterances },
  };
}

export function createFakeSharing({ captureView = async () => null, onShare = () => {} } = {}) {
  const shares = [];
  let isFailing = false;

  async function recordShare(share) {
    if (isFailing) {
      throw new Error('The share sheet failed to open');
    }
    shares.push(share);
    onShare(share);
  }

  return {
    shareFile: recordShare,
    shareTextFile: recordShare,
    async deleteExports() {
      shares.length = 0;
    },
    async shareViewImage({ viewRef, widthPx, heightPx, fileName, message }) {
      const uri = await captureView(viewRef.current, { widthPx, heightPx });
      await recordShare({ uri, fileName, mimeType: 'image/png', message });
    },
    controls: {
      shares,
      setFailing(isNowFailing) {
        isFailing = isNowFailing;
      },
    },
  };
}
