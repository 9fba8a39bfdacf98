import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { SlideIn } from './SlideIn';

let openSheetCount = 0;

/** iOS presents one modal at a time, so a sheet that opens without a tap must check this first. */
export function hasOpenSheet() {
  return openSheetCount > 0;
}

/**
 * Open while mounted. The close button, the backdrop and Android's back button call `onClose`.
 * The modal itself is not animated, because iOS cannot present anything while one animates out.
 */
export function BottomSheet({ title, onClose, footer, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    openSheetCount += 1;
    return () => {
      openSheetCount -= 1;
    };
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={2}
              isFlexible
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {Boolean(footer) && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  title: { paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
});
