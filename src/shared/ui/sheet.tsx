import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessages } from '@/shared/i18n';

import { BottomBar } from './bottom-bar';
import { IconButton } from './button';
import { Divider, Row } from './layout';
import { goBack } from './navigation';
import { RouteContainer } from './route-container';
import { ScrollBody } from './scroll-body';
import { Heading } from './text';
import { BAR_MAX_FONT_SCALE, CENTERED_COLUMN, RADIUS, SPACE } from './theme';
import { createThemedStyles } from './theme-context';

type SheetProps = {
  title: string;
  /** Fixes the height, so that content changes do not move the field being typed in. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  onClose?(): void;
  children: ReactNode;
};

function useEscapeKey(onEscape: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      function handleKeyDown(event: KeyboardEvent): void {
        if (event.key === 'Escape' && !event.isComposing) onEscape();
      }
      // Captures the event, because TextInput stops its propagation.
      window.addEventListener('keydown', handleKeyDown, true);
      return () => window.removeEventListener('keydown', handleKeyDown, true);
    }, [onEscape]),
  );
}

export function Sheet({
  title,
  isFullHeight = false,
  footer,
  onClose = goBack,
  children,
}: SheetProps): ReactNode {
  const { common } = useMessages();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEscapeKey(onClose);
  return (
    <RouteContainer enabled={!isFullHeight} style={[styles.container, { paddingTop: insets.top + SPACE.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <Row isSpread style={styles.header}>
          <Heading level={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {title}
          </Heading>
          <IconButton label={common.close} icon="close" onPress={onClose} />
        </Row>
        <Divider />
        <ScrollBody automaticallyAdjustKeyboardInsets={isFullHeight}>{children}</ScrollBody>
        {isFullHeight && footer !== undefined && <Divider />}
        {footer !== undefined && <BottomBar>{footer}</BottomBar>}
      </View>
    </RouteContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    ...CENTERED_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
  header: { padding: SPACE.sm, paddingLeft: SPACE.lg },
}));
