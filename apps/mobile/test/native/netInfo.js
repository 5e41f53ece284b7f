/** A mock of @react-native-community/netinfo. */

import defaultConfiguration from '@react-native-community/netinfo/lib/commonjs/internal/defaultConfiguration';
import { Platform } from 'react-native';
import { phoneState } from './phoneState';

const configuration = { ...defaultConfiguration };
const listeners = new Set();

function notifyListener(listener) {
  const type = phoneState.connectionType;
  const isConnected = type !== 'none';
  if (isConnected && Platform.OS === 'ios' && configuration.reachabilityShouldRun()) {
    phoneState.requestedUrls.push(configuration.reachabilityUrl);
  }
  listener({ type, isConnected });
}

/** @param {'wifi' | 'cellular' | 'none'} type */
export function setConnectionType(type) {
  phoneState.connectionType = type;
  listeners.forEach(notifyListener);
}

export default {
  configure: changes => Object.assign(configuration, changes),
  addEventListener(listener) {
    listeners.add(listener);
    Promise.resolve(listener).then(notifyListener);
    return () => listeners.delete(listener);
  },
};
