import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type KeyboardAvoidingViewProps, Platform } from 'react-native';

/**
 * The root view of a screen or sheet. On Android it shrinks above the keyboard; on iOS the scroll view
 * adjusts its own insets unless `enabled` is set.
 */
export function RouteContainer(props: KeyboardAvoidingViewProps): ReactNode {
  const isFocused = useIsFocused();
  // A browser keeps the route under a sheet reachable by keyboard unless it is inert.
  const browserProps = Platform.OS === 'web' && { inert: !isFocused };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      {...props}
      {...browserProps}
      enabled={Platform.OS === 'android' || props.enabled === true}
    />
  );
}
