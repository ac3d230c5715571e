import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import {
  KeyboardAvoidingView, Platform, ScrollView, View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../createThemedStyles.js';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '../spacing.js';
import AppText from './AppText.js';

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  title: { flexShrink: 0 },
  content: {
    flexGrow: 1, gap: GUTTER, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: GUTTER },
}));

/** Returns the safe area insets that no navigation header or tab bar already covers. */
function useUncoveredInsets() {
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return { ...insets, top: hasHeader ? 0 : insets.top, bottom: hasTabBar ? 0 : insets.bottom };
}

/**
 * The frame of a screen: background, safe areas, keyboard avoidance and a padded scroll view.
 * title is the large title of a tab. footer stays at the bottom, above the keyboard.
 * With isScrollable false, children fill the screen unpadded, as a virtualised list needs.
 */
export default function Screen({
  title = null, titleAccessory = null, footer = null, isScrollable = true, children,
}) {
  const styles = useStyles();
  const insets = useUncoveredInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const scrollsToBottomEdge = isScrollable && !footer;
  // An iOS scroll view that reaches the bottom edge avoids the keyboard natively.
  const hasNativeKeyboardInsets = Platform.OS === 'ios' && scrollsToBottomEdge;
  const contentBottomInset = scrollsToBottomEdge ? insets.bottom : 0;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom - contentBottomInset,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!hasNativeKeyboardInsets}
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {title && (
          <View style={styles.titleRow}>
            <AppText variant="title" role="heading" style={styles.title}>{title}</AppText>
            {titleAccessory}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets={hasNativeKeyboardInsets}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content, { paddingBottom: SPACING.md + contentBottomInset },
            ]}
          >
            {children}
          </ScrollView>
        ) : <View style={styles.fill}>{children}</View>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

Screen.propTypes = {
  title: PropTypes.string,
  titleAccessory: PropTypes.node,
  footer: PropTypes.node,
  isScrollable: PropTypes.bool,
  children: PropTypes.node.isRequired,
};
