/** A mock of react-native-sound. `phoneState.sounds` holds the loaded sounds. */

import { findFile } from './fileSystem';
import { phoneState } from './phoneState';

export default class Sound {
  /** iOS's default category, which the ring switch silences. */
  static category = 'SoloAmbient';

  static setCategory(category) {
    Sound.category = category;
  }

  constructor(url, basePath, onLoad) {
    // iOS needs a file URL, and not a path.
    this.bytes = url.startsWith('file://') && findFile(url);
    if (this.bytes) {
      phoneState.sounds.add(this);
    }
    Promise.resolve(this.bytes ? null : { message: 'resource not found' }).then(onLoad);
  }

  setNumberOfLoops(loopCount) {
    return Object.assign(this, { loopCount });
  }

  setVolume(volume) {
    return Object.assign(this, { volume });
  }

  play() {
    return Object.assign(this, { startTimeMs: Date.now(), category: Sound.category });
  }

  /** After `release`, the callback is never called. */
  getCurrentTime(callback) {
    if (phoneState.sounds.has(this)) {
      Promise.resolve((Date.now() - this.startTimeMs) / 1000).then(callback);
    }
  }

  release() {
    phoneState.sounds.delete(this);
  }
}
