/** Operates the fake camera's hardware and permission. */

import PropTypes from 'prop-types';
import interruptApp from '../browser/interruptApp';
import ActionButtons from './ActionButtons';
import ChoiceControl from './ChoiceControl';

function CameraControls({ controls }) {
  // On a phone, the user leaves the app to change a permission.
  const changePermission = permission => {
    controls.setPermission(permission);
    interruptApp();
  };

  return (
    <fieldset>
      <legend>Camera</legend>
      <ChoiceControl
        label="Permission"
        options={{ Allow: 'granted', Deny: 'denied' }}
        onChange={changePermission}
      />
      <ChoiceControl
        label="Hardware"
        options={{ Present: true, Missing: false }}
        onChange={controls.setCameraAvailable}
      />
      <ChoiceControl
        label="Frame rate"
        options={{ '240 fps': 240, '120 fps': 120, '60 fps': 60, '30 fps': 30 }}
        onChange={controls.setFrameRate}
      />
      <ChoiceControl
        label="Light"
        options={{ Daylight: 1, Dim: 0.1 }}
        onChange={controls.setLight}
      />
      <ActionButtons
        actions={{
          'Fail next recording': controls.failNextRecording,
          'Fail camera': controls.failCamera,
          'Take a call': interruptApp,
        }}
      />
    </fieldset>
  );
}

CameraControls.propTypes = {
  controls: PropTypes.object.isRequired,
};

export default CameraControls;
