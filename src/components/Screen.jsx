import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useCallback, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, spacing } from '../constants/theme';
import { ThemeScope, useTheme } from '../features/Theme/ThemeScope';
import { IsHiddenContext } from '../hooks/useAnnouncement';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

const BodyInsetContext = createContext(0);
const ROW_TRANSITION = LinearTransition.duration(200);
// In screen heights. The default of 21 renders every row of a few hundred.
const LIST_WINDOW_SIZE = 5;

function useBodyProps(onRefresh, gap = spacing.gap) {
  const bottomInset = useContext(BodyInsetContext);

  return {
    refreshControl: useRefreshControl(onRefresh),
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      paddingHorizontal: spacing.page,
      paddingTop: spacing.card,
      paddingBottom: spacing.card + bottomInset,
    },
  };
}

function ScrollBody({ ref, onRefresh, children }) {
  return (
    <ScrollView ref={ref} {...useBodyProps(onRefresh)}>
      {children}
    </ScrollView>
  );
}

/**
 * A FlatList with the page's margins and gaps, for a Screen with `isScrollable={false}`.
 * Rows slide to their new position when the data changes, unless motion is reduced.
 */
export function ScreenList({ onRefresh, gap = spacing.gap, ...props }) {
  // FlatList renders every row if its window ends in a flex gap. A separator is part of its row.
  const Separator = useCallback(() => <View style={{ height: gap }} />, [gap]);

  return (
    <Animated.FlatList
      itemLayoutAnimation={ROW_TRANSITION}
      windowSize={LIST_WINDOW_SIZE}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={{ marginBottom: gap }}
      ListFooterComponentStyle={{ marginTop: gap }}
      {...useBodyProps(onRefresh, 0)}
      {...props}
    />
  );
}

function Footer({ isRaised, bottomInset, children }) {
  return (
    <View
      testID="screen-footer"
      className={`gap-2.5 px-5 pt-3 ${isRaised ? '-mx-px rounded-t-sheet border border-b-0 border-divider bg-surface' : ''}`}
      style={[{ paddingBottom: spacing.card + bottomInset }, isRaised && shadows.raised]}
    >
      {children}
    </View>
  );
}

/**
 * The frame of every screen. `frame` is 'green', 'dark' (always dark), 'plain' (the dark frame's
 * layout in the enclosing theme) or 'none' (content runs under the status bar).
 * `back` is 'arrow', 'close' or 'none'. `action` is an IconButton's props.
 * `footer` stays above the keyboard.
 */
export function Screen({
  frame = 'green',
  title,
  overline,
  back,
  onBack,
  action,
  isScrollable = true,
  scrollRef,
  onRefresh,
  footer,
  children,
}) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isHidden = useContext(IsHiddenContext) || !isFocused;
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const scheme = frame === 'dark' ? 'dark' : theme.scheme;
  const isGreen = frame === 'green';
  const bottomInset = isInTabs ? 0 : insets.bottom;

  return (
    <ThemeScope scheme={scheme}>
      {isFocused && <StatusBar style={isGreen || scheme !== 'dark' ? 'dark' : 'light'} />}
      <IsHiddenContext value={isHidden}>
        <KeyboardAvoidingView
          testID="screen"
          behavior="padding"
          // The keyboard covers the home bar, so the footer's padding for it may go under too.
          keyboardVerticalOffset={footer ? -bottomInset : 0}
          className="flex-1 bg-background"
        >
          {frame !== 'none' && (
            <View
              testID="status-bar-spacer"
              className={isGreen ? 'bg-primary' : 'bg-background'}
              style={{ height: insets.top + 8 }}
            />
          )}
          {title !== undefined && (
            <ScreenHeader
              title={title}
              overline={overline}
              isGreen={isGreen}
              back={back ?? (isInTabs ? 'none' : 'arrow')}
              onBack={onBack}
              action={action}
            />
          )}
          <BodyInsetContext value={footer ? 0 : bottomInset}>
            {isScrollable ? (
              <ScrollBody ref={scrollRef} onRefresh={onRefresh}>
                {children}
              </ScrollBody>
            ) : (
              <View className="flex-1">{children}</View>
            )}
          </BodyInsetContext>
          {footer && (
            <Footer isRaised={isGreen} bottomInset={bottomInset}>
              {footer}
            </Footer>
          )}
        </KeyboardAvoidingView>
      </IsHiddenContext>
    </ThemeScope>
  );
}
