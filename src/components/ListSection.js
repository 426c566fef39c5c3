import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import Card from './Card';
import RowList from './RowList';
import Text from './Text';

/** A card of rows under a small heading, as in a grouped settings list. */
const ListSection = ({ title, children }) => (
  <View>
    <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
      {title}
    </Text>
    <Card>
      <RowList>{children}</RowList>
    </Card>
  </View>
);

ListSection.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node.isRequired };

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.card, paddingTop: 4, paddingBottom: 7 },
});

export default ListSection;
