/** A drop-down whose `options` map each label to the value passed to `onChange`. */

import PropTypes from 'prop-types';

function ChoiceControl({ label, options, onChange }) {
  return (
    <label htmlFor={label}>
      {label}
      <select id={label} onChange={event => onChange(options[event.target.value])}>
        {Object.keys(options).map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

ChoiceControl.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default ChoiceControl;
