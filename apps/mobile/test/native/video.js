/** A mock of react-native-video. `phoneState.player` is the mounted player. */

import PropTypes from 'prop-types';
import { useEffect, useImperativeHandle, useState } from 'react';
import { findFile } from './fileSystem';
import { phoneState } from './phoneState';

export const SEEK_DURATION_MS = 50;

const CLIP_DURATION_S = 5;

function createPlayer() {
  let timerId;
  const player = {
    positionS: 0,
    /** As on iOS, a seek cancels the previous one, and one to the current position is ignored. */
    seek(positionS) {
      if (positionS !== player.positionS) {
        clearTimeout(timerId);
        timerId = setTimeout(() => {
          player.positionS = positionS;
          player.props.onSeek?.({ currentTime: positionS, seekTime: positionS });
        }, SEEK_DURATION_MS);
      }
    },
  };
  return player;
}

export default function Video({ ref, ...props }) {
  const [player] = useState(createPlayer);
  player.props = props;
  useImperativeHandle(ref, () => player, [player]);

  const { uri } = props.source;
  useEffect(() => {
    phoneState.player = player;
    if (uri.startsWith('file://') && findFile(uri)?.length > 0) {
      player.props.onLoad({ duration: CLIP_DURATION_S });
    } else {
      player.props.onError({ error: { code: -11800 } });
    }
  }, [player, uri]);

  return null;
}

Video.propTypes = {
  ref: PropTypes.shape({}).isRequired,
  source: PropTypes.shape({ uri: PropTypes.string }).isRequired,
};
