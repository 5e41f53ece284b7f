/** An SVG from assets/, scaled to cover its box. `viewBox` selects a part of it. */

import { memo } from 'react';
import PropTypes from 'prop-types';
import { SvgXml } from 'react-native-svg';
import illustrations from '../illustrations.json';

function Illustration({ name, ...svgProps }) {
  return (
    <SvgXml
      xml={illustrations[name]}
      override={{
        width: '100%',
        height: '100%',
        preserveAspectRatio: 'xMidYMid slice',
        ...svgProps,
      }}
    />
  );
}

Illustration.propTypes = {
  name: PropTypes.oneOf(Object.keys(illustrations)).isRequired,
};

export default memo(Illustration);
