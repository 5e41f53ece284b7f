/** A card of rows with a divider between each pair. */

import { Children, Fragment } from 'react';
import PropTypes from 'prop-types';
import Card from './Card';
import Divider from './Divider';

function ListCard({ children }) {
  return (
    <Card padding="horizontal">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

ListCard.propTypes = {
  children: PropTypes.node.isRequired,
};

export default ListCard;
