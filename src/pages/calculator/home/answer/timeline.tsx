import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { StartDecision } from '@/features/score';
import { compareDays, countDays, type Day, getDayParts } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';
import { createThemedStyles, RADIUS, SPACE, Text } from '@/shared/ui';

import { CandidateMarker, MARKER_SIZE } from './candidate-marker';

const LABEL_WIDTH = 40;

/** Segment widths are proportional to time, above a minimum that keeps adjacent labels apart. */
export function Timeline({
  decision,
  referenceDate,
}: {
  decision: StartDecision;
  referenceDate: Day;
}): ReactNode {
  const { homeAnswer } = useMessages();
  const styles = useStyles();
  const { start, candidates } = decision;
  const nodes = [
    ...candidates.map(({ cause, on }, index) => ({
      key: cause,
      day: on,
      label: String(getDayParts(on).year),
      marker: <CandidateMarker index={index} isSelected={cause === start.cause} />,
    })),
    {
      key: 'reference',
      day: referenceDate,
      label: homeAnswer.timelineReference,
      marker: <View style={styles.referenceMarker} />,
    },
  ].sort((left, right) => compareDays(left.day, right.day));

  return (
    <View
      accessible
      role="img"
      aria-label={homeAnswer.describeTimeline(start.on, referenceDate)}
      style={styles.timeline}
    >
      {nodes.map(({ key, day, label, marker }, index) => {
        const previousDay = nodes[index - 1]?.day;
        const isCounted = previousDay !== undefined && previousDay >= start.on && day <= referenceDate;
        return (
          <Fragment key={key}>
            {previousDay !== undefined && (
              <View
                style={[
                  styles.segment,
                  isCounted && styles.countedSegment,
                  { flexGrow: countDays(previousDay, day) + 1 },
                ]}
              />
            )}
            <View style={styles.node}>
              {marker}
              <View style={styles.label}>
                <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1}>
                  {label}
                </Text>
              </View>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
  segment: { minWidth: LABEL_WIDTH - MARKER_SIZE, height: 2, backgroundColor: colors.border },
  countedSegment: { height: 10, marginHorizontal: -2, backgroundColor: colors.accent },
  node: { zIndex: 1 },
  label: {
    position: 'absolute',
    top: MARKER_SIZE + SPACE.xs,
    left: (MARKER_SIZE - LABEL_WIDTH) / 2,
    width: LABEL_WIDTH,
  },
  referenceMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 6,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
