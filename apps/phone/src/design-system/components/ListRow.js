import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { colorNamePropType } from '../propTypes.js';
import { GUTTER, SPACING } from '../spacing.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import SplitRow from './SplitRow.js';
import Touchable from './Touchable.js';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', alignItems: 'center', gap: GUTTER, minHeight: 54, paddingVertical: SPACING.sm,
  },
  content: { flex: 1, rowGap: 2 },
  text: { maxWidth: '100%' },
});

/**
 * A row of a ListGroup, pressable when onPress is given. leading replaces icon. value and trailing
 * move under the title when they do not fit beside it. Other props go to the container.
 */
export default function ListRow({
  title, subtitle = null, value = null, icon = null, leading = null, trailing = null,
  color = 'text', onPress = null, hasChevron = true, isBusy = false, ...containerProps
}) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color === 'text' ? 'accent' : color} />)}
      <SplitRow style={styles.content}>
        <View style={styles.text}>
          <AppText variant={color === 'accent' ? 'heading' : 'body'} color={color}>{title}</AppText>
          {subtitle && <AppText variant="caption" color="textMuted">{subtitle}</AppText>}
        </View>
        {value && <AppText variant="caption" color="textMuted" style={styles.text}>{value}</AppText>}
        {trailing}
      </SplitRow>
      {isBusy && <ActivityIndicator color={colors.textMuted} aria-hidden />}
      {onPress && hasChevron && !isBusy && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row} {...containerProps}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isBusy}
      aria-busy={isBusy}
      style={styles.row}
      {...containerProps}
    >
      {content}
    </Touchable>
  );
}

ListRow.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  value: PropTypes.string,
  icon: PropTypes.string,
  leading: PropTypes.node,
  trailing: PropTypes.node,
  color: colorNamePropType,
  onPress: PropTypes.func,
  hasChevron: PropTypes.bool,
  isBusy: PropTypes.bool,
};
