/** Operates the golfer in front of the fake camera. */

import PropTypes from 'prop-types';
import { useStore } from 'zustand';
import ActionButtons from './ActionButtons';

const STROKE_FIELDS = [
  { name: 'speedMps', label: 'Speed (m/s)', defaultValue: 2, min: 0.3, max: 6 },
  {
    name: 'startAngleDeg',
    label: 'Start angle (°, left < 0)',
    defaultValue: 1.4,
    min: -15,
    max: 15,
  },
];

const STATUS_MESSAGES = {
  idle: 'Start a session, tap the ball and the hole, press Start putting, then strike.',
  cameraOff: 'Not struck: the camera is off. Start or resume a session first.',
  setup: 'Not struck: finish Setup first. Tap the ball and the hole, then start or confirm.',
  disarmed: 'Not struck: the app is waiting for you to close a sheet or answer a message.',
  waiting: 'Waiting for the app to be ready…',
  striking: 'Striking…',
  puttMeasured: 'Measured. Strike again, or use Show ball to see the app re-arm by itself.',
  puttFailed: 'The app saw the stroke, but could not measure a ball.',
  unmeasured: 'Not measured: the app had not found the ball, or was interrupted.',
  rehearsal:
    'Taken as a rehearsal. With no ball, only the first stroke after Start putting or Next putt counts.',
  ballHidden: 'The ball is out of view until you use Show ball. A stroke now has no ball.',
};

function GolferControls({ controls }) {
  const { status } = useStore(controls.statusStore);

  const strikePutt = event => {
    event.preventDefault();
    const { speedMps, startAngleDeg } = event.target.elements;
    controls.strikePutt({
      speedMps: speedMps.valueAsNumber,
      startAngleDeg: startAngleDeg.valueAsNumber,
    });
  };

  return (
    <form onSubmit={strikePutt}>
      <fieldset>
        <legend>Golfer</legend>
        <p role="status">{STATUS_MESSAGES[status]}</p>
        {STROKE_FIELDS.map(({ label, ...inputProps }) => (
          <label key={label} htmlFor={inputProps.name}>
            {label}
            <input id={inputProps.name} type="number" step="any" required {...inputProps} />
          </label>
        ))}
        <button type="submit">Strike putt</button>
        <ActionButtons
          actions={{
            'Practice stroke': controls.makePracticeStroke,
            'Hide ball': controls.hideBall,
            'Show ball': controls.showBall,
            'Walk through': controls.walkThrough,
            'Move phone': controls.movePhone,
          }}
        />
      </fieldset>
    </form>
  );
}

GolferControls.propTypes = {
  controls: PropTypes.object.isRequired,
};

export default GolferControls;
