import account from './account.json';
import calibration from './calibration.json';
import capture from './capture.json';
import coaching from './coaching.json';
import common from './common.json';
import documents from './documents.json';
import drills from './drills.json';
import green from './green.json';
import practice from './practice.json';
import premium from './premium.json';
import profile from './profile.json';
import progress from './progress.json';
import replay from './replay.json';
import session from './session.json';
import tempo from './tempo.json';
import tips from './tips.json';
import voice from './voice.json';

export default {
  account,
  calibration,
  capture,
  coaching,
  common,
  documents,
  drills,
  green,
  practice,
  premium,
  profile,
  progress,
  replay,
  session,
  tempo,
  tips,
  voice,
};
