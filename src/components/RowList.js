import PropTypes from 'prop-types';
import { Children, Fragment } from 'react';

import Divider from './Divider';

/** Separates its children with dividers. For short lists; a long list uses FlatList and CardRow. */
const RowList = ({ children = undefined }) =>
  Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

RowList.propTypes = { children: PropTypes.node };

export default RowList;
