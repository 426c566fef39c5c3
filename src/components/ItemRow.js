import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../hooks';
import { joinLabels } from '../lib/formatters';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';
import Touchable from './Touchable';

/** A row with an icon badge, a title and a description; a button when `onPress` is given. */
const ItemRow = ({
  icon,
  title,
  color = undefined,
  iconColor = undefined,
  description = undefined,
  trailingText = undefined,
  trailingIcon = undefined,
  isExpanded = undefined,
  onPress = undefined,
}) => {
  const isStacked = useIsStackedLayout();
  // With large text, a long word fits only when the badge is above the texts and not beside them.
  const isBadgeAbove = isStacked && Boolean(description || trailingIcon);
  const style = [styles.row, !isBadgeAbove && styles.line];

  const badge = <IconBadge icon={icon} color={color} iconColor={iconColor} />;
  const trailingLabel = Boolean(trailingText) && (
    <Text
      variant="caption"
      color="textSecondary"
      style={isStacked ? styles.shrinkingText : styles.fixedText}
    >
      {trailingText}
    </Text>
  );
  const indicator = trailingIcon && <Icon name={trailingIcon} color="textSecondary" />;
  const titleLabel = (
    <Text weight="semibold" style={styles.shrinkingText}>
      {title}
    </Text>
  );
  const descriptionLabel = Boolean(description) && (
    // A pressable row leads to the full text; any other row must show all of it.
    <Text variant="caption" color="textSecondary" numberOfLines={onPress && (isStacked ? 4 : 2)}>
      {description}
    </Text>
  );

  const content = isBadgeAbove ? (
    <>
      <View style={[styles.line, styles.badgeLine]}>
        {badge}
        {trailingLabel}
        {indicator}
      </View>
      {titleLabel}
      {descriptionLabel}
    </>
  ) : (
    <>
      {badge}
      <View style={styles.texts}>
        <View style={!isStacked && styles.titleLine}>
          {titleLabel}
          {trailingLabel}
        </View>
        {descriptionLabel}
      </View>
      {indicator}
    </>
  );

  return onPress ? (
    <Touchable
      label={joinLabels(title, trailingText, description)}
      isExpanded={isExpanded}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};

ItemRow.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  color: PropTypes.string,
  iconColor: PropTypes.string,
  description: PropTypes.string,
  trailingText: PropTypes.string,
  trailingIcon: PropTypes.string,
  isExpanded: PropTypes.bool,
  onPress: PropTypes.func,
};

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badgeLine: { justifyContent: 'space-between', marginBottom: 4 },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: 8,
  },
  shrinkingText: { flexShrink: 1 },
  fixedText: { flexShrink: 0 },
});

export default ItemRow;
