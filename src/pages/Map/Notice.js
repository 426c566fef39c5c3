import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, stylePropType, Text, Touchable } from '../../components';
import { useAppTheme } from '../../hooks';
import { joinLabels } from '../../lib/formatters';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme';
import { noticePropType } from './propTypes';

const NO_BREAK_SPACE = '\u00A0';

/** A status message, and a button when it has an action. Without an icon it shows a spinner. */
const Notice = ({ notice, style = undefined }) => {
  const { colors } = useAppTheme();
  const { icon, color = 'textSecondary', title, text, actionLabel, onPress } = notice;
  const noticeStyle = [styles.notice, { backgroundColor: colors.surface }, style];
  const content = (
    <>
      {icon ? (
        <Icon name={icon} size={18} color={color} />
      ) : (
        <ActivityIndicator color={colors[color]} />
      )}
      <View style={styles.texts}>
        {title && <Text variant="control">{title}</Text>}
        <Text variant="control" weight="regular">
          {actionLabel ? `${text} – ` : text}
          {actionLabel && (
            <Text variant="control" color="primary">
              {actionLabel.replaceAll(' ', NO_BREAK_SPACE)}
            </Text>
          )}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      label={joinLabels(title, `${text} – ${actionLabel}`)}
      onPress={onPress}
      style={noticeStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={noticeStyle}>
      {content}
    </View>
  );
};

Notice.propTypes = { notice: noticePropType.isRequired, style: stylePropType };

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  texts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

export default Notice;
