import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { useTranslation } from '../../hooks';
import { joinLabels } from '../../lib/formatters';

/** The last row of a card. `cardTitle` tells the buttons apart for a screen reader. */
const ShowAllButton = ({ cardTitle, onPress }) => {
  const text = useTranslation().translate('now.showAll');
  return (
    <Touchable label={joinLabels(text, cardTitle)} onPress={onPress} style={styles.button}>
      <Text variant="control" color="primary">
        {text}
      </Text>
      <Icon name="chevron-right" color="primary" />
    </Touchable>
  );
};

ShowAllButton.propTypes = {
  cardTitle: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

export default ShowAllButton;
