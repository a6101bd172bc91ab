import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing, ThemeProvider, useTheme } from '../theme';
import ScreenHeader from './ScreenHeader';
import SyncIndicator from './SyncIndicator';
import usePullToRefresh from './usePullToRefresh';
import { GRADIENT } from '../theme/colors';

const BottomInsetContext = createContext(0);

/** Returns the padding of the scrolling content of the enclosing Screen. */
export function useContentPadding() {
  return { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl + use(BottomInsetContext) };
}

/**
 * The frame of every screen: safe areas, header, scrolling body and a footer above the keyboard.
 * `toolbar` stays fixed under the header. With `isScrollable={false}` the child scrolls by itself.
 * `showsConnection` and `showsQueue` control the SyncIndicator under the header.
 * `hasGradient` renders on the brand gradient in the inverse theme. See ScreenHeader for the rest.
 */
export default function Screen({ hasGradient, ...props }) {
  if (!hasGradient) return <ScreenFrame {...props} />;
  return (
    <ThemeProvider name="inverse">
      <ScreenFrame hasGradient {...props} />
    </ThemeProvider>
  );
}

function ScreenFrame({
  hasGradient,
  toolbar,
  footer,
  isScrollable = true,
  showsConnection = true,
  showsQueue = true,
  onRefresh,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer || headerProps.isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {hasGradient && (
        <LinearGradient
          colors={GRADIENT}
          locations={[0.2, 0.65, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {headerProps.title !== undefined && (
        <View style={styles.top}>
          <ScreenHeader {...headerProps} />
          {showsConnection && <SyncIndicator showsQueue={showsQueue} />}
          {toolbar}
        </View>
      )}
      <BottomInsetContext value={bottomInset}>
        {isScrollable ? (
          <ScrollingBody footerHeight={footerHeight} onRefresh={onRefresh}>
            {children}
          </ScrollingBody>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </BottomInsetContext>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[
              styles.footer,
              !hasGradient && styles.footerSurface,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

function ScrollingBody({ footerHeight, onRefresh, children }) {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.body}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footerSurface: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
