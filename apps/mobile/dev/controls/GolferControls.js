/** Operates the golfer in front of the fake camera. */

import PropTypes from 'prop-types';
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

function GolferControls({ controls }) {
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
        <p>Start a session, tap the ball and the hole, press Start putting, then strike.</p>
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
  controls: PropTypes.objectOf(PropTypes.func).isRequired,
};

export default GolferControls;
