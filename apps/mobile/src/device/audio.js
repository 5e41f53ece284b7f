/** Plays generated WAV audio. */

import { appendFile, CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { deleteFile } from './files';

// On iOS the library's mixWithOthers flag adds a Bluetooth option that is invalid for Playback.
const CAN_MIX_WITH_OTHERS = Platform.OS === 'android';

// Playback keeps ticks and speech audible when the ring switch is silent.
Sound.setCategory('Playback', CAN_MIX_WITH_OTHERS);

let soundCount = 0;

function openSound(path) {
  return new Promise((resolve, reject) => {
    const sound = new Sound(`file://${path}`, '', error =>
      error ? reject(new Error(`Cannot load ${path}: ${error.message}`)) : resolve(sound),
    );
  });
}

export default {
  /**
   * Loads the WAV file that consists of `header` and `repeatCount` copies of `samples`.
   * The byte length of `samples` must be a multiple of 3, so that its base64 text can be repeated.
   */
  async loadSound({ header, samples, repeatCount }) {
    soundCount += 1;
    const path = `${CachesDirectoryPath}/sound-${soundCount}.wav`;
    await writeFile(path, fromByteArray(header), 'base64');
    await appendFile(path, fromByteArray(samples).repeat(repeatCount), 'base64');
    const sound = await openSound(path);

    return {
      playLoop: () => sound.setNumberOfLoops(-1).play(),
      setVolume: volume => sound.setVolume(volume),
      getPositionMs: () =>
        new Promise(resolve => {
          sound.getCurrentTime(positionSeconds => resolve(1000 * positionSeconds));
        }),
      async releaseSound() {
        sound.release();
        await deleteFile(path);
      },
    };
  },
};
