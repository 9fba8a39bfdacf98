import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFrameContext } from './ScreenFrameContext';
import { useRefreshControl } from './useRefreshControl';

/**
 * The root of every screen: header, offline banner, padded scrolling content and a fixed `footer`
 * that stays above the keyboard. A list brings its own scrolling: pass `isScrollable={false}`.
 */
export function Screen({
  title,
  subtitle,
  headerRight,
  footer,
  onRefresh,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const { Header, title: routeTitle, hasTabBar } = useContext(ScreenFrameContext);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };

  return (
    <View style={[styles.body, Boolean(footer) && styles.surface, safeArea]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <Header title={title ?? routeTitle} subtitle={subtitle} right={headerRight} />
        <OfflineBanner />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xxl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
