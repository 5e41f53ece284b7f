/** A drill: its introduction, then Setup and scored putts. A resumed drill starts at Setup. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import DrillCapture from '../../components/drills/DrillCapture';
import DrillIntroduction from '../../components/drills/DrillIntroduction';
import { drillTypePropType } from '../../components/drills/propTypes';

function DrillScreen({ route }) {
  const { drillType, resumeSessionId } = route.params;
  const [hasStarted, setHasStarted] = useState(Boolean(resumeSessionId));
  return hasStarted ? (
    <DrillCapture drillType={drillType} sessionId={resumeSessionId} />
  ) : (
    <DrillIntroduction drillType={drillType} onStart={() => setHasStarted(true)} />
  );
}

DrillScreen.propTypes = {
  route: PropTypes.shape({
    params: PropTypes.shape({
      drillType: drillTypePropType.isRequired,
      resumeSessionId: PropTypes.string,
    }).isRequired,
  }).isRequired,
};

export default DrillScreen;
