/** The video service, on react-native-video. */

import VideoView from './VideoView';

export default { VideoView };
