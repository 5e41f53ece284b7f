/** Mocks of the libraries that have only a few calls. */

import { PixelRatio, Platform } from 'react-native';
import { findFile } from './fileSystem';
import { CACHE_DIRECTORY, phoneState, TEMPORARY_DIRECTORY } from './phoneState';

const CAPTURE_PATH = `${TEMPORARY_DIRECTORY}/snapshot.png`;

export const hapticFeedback = {
  trigger: type => phoneState.hapticTypes.push(type),
};

export const keepAwake = {
  activateKeepAwake: () => Object.assign(phoneState, { isScreenKeptAwake: true }),
  deactivateKeepAwake: () => Object.assign(phoneState, { isScreenKeptAwake: false }),
};

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async ({ service }) => phoneState.keychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => phoneState.keychain.delete(service),
  async setGenericPassword(username, password, { service }) {
    if (!username || !password) {
      throw new Error('you passed empty or null username/password');
    }
    phoneState.keychain.set(service, { username, password });
  },
};

export const localize = {
  getCountry: () => phoneState.locale.country,
  usesMetricSystem: () => phoneState.locale.usesMetricSystem,
  findBestLanguageTag(supportedTags) {
    const languageTag = phoneState.locale.languageTags
      .map(tag => tag.split('-')[0])
      .find(language => supportedTags.includes(language));
    return languageTag && { languageTag };
  },
};

export const share = {
  /** The user dismisses every sheet. */
  async open({ url, type, message, failOnCancel = true }) {
    if (Platform.OS === 'android' && !url.startsWith(`file://${CACHE_DIRECTORY}/`)) {
      throw new Error(`Failed to find configured root that contains ${url}`);
    }
    phoneState.shares.push({ url, type, message, bytes: findFile(url) });
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  },
};

export const viewShot = {
  /** In place of an image, the file holds its format and its size in pixels as text. */
  async captureRef(viewRef, { format, width, height }) {
    if (viewRef.current.props.collapsable !== false) {
      throw new Error('Failed to snapshot view tag: the view may have been flattened.');
    }
    const isIos = Platform.OS === 'ios';
    const scale = isIos ? PixelRatio.get() : 1;
    phoneState.files.set(CAPTURE_PATH, Buffer.from(`${format} ${scale * width}x${scale * height}`));
    return isIos ? CAPTURE_PATH : `file://${CAPTURE_PATH}`;
  },
  releaseCapture: () => phoneState.files.delete(CAPTURE_PATH),
};
