import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isSale, type StartCandidate } from '@/features/score';
import { type Messages, useMessages } from '@/shared/i18n';
import { createThemedStyles, RADIUS, Row, SPACE, Text } from '@/shared/ui';

import { CandidateMarker } from './candidate-marker';

function getSourceKey({ cause, outcome }: StartCandidate): keyof Messages['homeAnswer']['sources'] {
  if (outcome === 'saleBeforeMarriage') return 'premaritalSale';
  if (isSale(cause)) return 'sale';
  return cause === 'firstMarriage' || outcome === 'notFirstMarriage' ? 'firstMarriage' : 'annex';
}

export function CandidateItem({ candidate, index }: { candidate: StartCandidate; index: number }): ReactNode {
  const { homeAnswer, formats } = useMessages();
  const styles = useStyles();
  const { cause, on, outcome } = candidate;
  const isSelected = outcome === 'selected';
  return (
    <Row accessible role="listitem" align="top" gap="md" testID={`candidate-${cause}`}>
      <CandidateMarker index={index} isSelected={isSelected} />
      <View style={styles.content}>
        <Text variant="hint" color="textMuted">
          {homeAnswer.candidates[cause]}
        </Text>
        <Row canWrap>
          <Text variant="label" color={isSelected ? 'accent' : 'text'}>
            {formats.formatDay(on)}
          </Text>
          {isSelected && (
            <View style={styles.badge}>
              <Text variant="caption" color="accent">
                {homeAnswer.selectedBadge}
              </Text>
            </View>
          )}
        </Row>
        <Text variant="hint">
          {isSelected ? homeAnswer.selectionReasons[cause] : homeAnswer.rejectionReasons[outcome]}
        </Text>
        <Text variant="caption" color="textMuted">
          {homeAnswer.sources[getSourceKey(candidate)]}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, gap: 2 },
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
}));
