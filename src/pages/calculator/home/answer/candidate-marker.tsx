import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, Text } from '@/shared/ui';

export const MARKER_SIZE = 24;

/** The number that links a date on the timeline to its entry in the list. */
export function CandidateMarker({ index, isSelected }: { index: number; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, isSelected && styles.selectedMarker]}>
      <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'} maxFontSizeMultiplier={1}>
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selectedMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
