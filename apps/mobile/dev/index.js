/**
 * The browser preview's entry point: the same App as on a phone, with fakes for the hardware.
 * Query parameters: `api` (the server's URL), and the phone's `language`, `region`, `units` and
 * `fontScale`.
 */

import './browser/fastRefresh';
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import App from '../App';
import transport from '../src/device/transport';
import { captureElement, createAudioPlayer, speakUtterance } from './browser/browserOutputs';
import createLocalStorageMap from './browser/createLocalStorageMap';
import emulateFontScale from './browser/emulateFontScale';
import ControlPanel from './controls/ControlPanel';
import createFakeAudio from './fakes/createFakeAudio';
import createFakeServices from './fakes/createFakeServices';
import { createFakeSharing, createFakeSpeech } from './fakes/outputFakes';
import * as storedRecords from './storedRecords';

const HAS_NOTCH = window.innerHeight > 700;
const INSETS = { top: HAS_NOTCH ? 47 : 24, right: 0, bottom: HAS_NOTCH ? 34 : 0, left: 0 };

const query = new URLSearchParams(window.top.location.search);
const { api, fontScale, ...locale } = Object.fromEntries(query);
if (fontScale) {
  emulateFontScale(Number(fontScale));
}

const outputStore = createStore(() => ({ utterance: null, share: null }));

const services = {
  ...createFakeServices({
    apiBaseUrl: api,
    locale,
    createMap: createLocalStorageMap,
    serverTransport: transport,
    isGuest: false,
  }),
  audio: createFakeAudio(createAudioPlayer),
  sharing: createFakeSharing({
    captureView: captureElement,
    onShare: share => outputStore.setState({ share }),
  }),
  speech: createFakeSpeech(utterance => {
    speakUtterance(utterance);
    outputStore.setState({ utterance });
  }),
};

// Browser tests reach the fakes' controls and the stored records here.
window.fakes = services;
window.storedRecords = storedRecords;

function Preview() {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext.Provider value={INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext.Provider>
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', { rootTag: document.getElementById('root') });

// index.html shows the app in a phone-sized frame, with an element for the controls beside it.
const controlsElement = window.top.document.getElementById('controls');
if (controlsElement) {
  const container = document.createElement('div');
  controlsElement.replaceChildren(container);
  createRoot(container).render(<ControlPanel services={services} outputStore={outputStore} />);
}
