/** The services of a real phone. dev/fakes/createFakeServices.js has the same shape. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import resolveApiBaseUrl from '../config/apiBaseUrl';
import audio from './audio';
import billing from './billing';
import camera from './camera';
import files from './files';
import haptics from './haptics';
import keepAwake from './keepAwake';
import lifecycle from './lifecycle';
import locale from './locale';
import network from './network';
import sharing from './sharing';
import speech from './speech';
import tokenStorage from './tokenStorage';
import transport from './transport';
import video from './video';

export default {
  apiBaseUrl: resolveApiBaseUrl({
    configuredUrl: process.env.HOLEWARD_API_URL,
    isDevelopment: __DEV__,
    bundleUrl: NativeModules.SourceCode.getConstants().scriptURL,
  }),
  audio,
  billing,
  camera,
  files,
  haptics,
  keepAwake,
  keyValueStorage: AsyncStorage,
  lifecycle,
  locale,
  network,
  sharing,
  speech,
  tokenStorage,
  transport,
  video,
};
