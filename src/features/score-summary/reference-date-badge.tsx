import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Day } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';
import { BAR_MAX_FONT_SCALE, createThemedStyles, Icon, RADIUS, Row, SPACE, Text } from '@/shared/ui';

type ReferenceDateBadgeProps = { referenceDate: Day; today: Day; isControl?: boolean };

/** Names the reference date. Any day but today gets its own colour, icon and wording. */
export function ReferenceDateBadge({ referenceDate, today, isControl }: ReferenceDateBadgeProps): ReactNode {
  const { calculator, formats } = useMessages();
  const styles = useStyles();
  const { asOfToday, asOfPast, asOfFuture } = calculator.reference;
  const isToday = referenceDate === today;
  const otherDayCaption = referenceDate < today ? asOfPast : asOfFuture;
  const color = isToday ? 'textMuted' : 'warning';
  return (
    <Row style={[styles.badge, !isToday && styles.otherDayBadge]}>
      {!isToday && <Icon name="otherDay" color={color} size={18} />}
      <View style={styles.text}>
        <Text variant="caption" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {isToday ? asOfToday : otherDayCaption}
        </Text>
        <Text
          variant="hintStrong"
          color={isToday ? 'text' : 'warning'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {formats.formatDay(referenceDate)}
        </Text>
      </View>
      {isControl && <Icon name="expand" color={color} size={16} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  otherDayBadge: {
    backgroundColor: colors.warningSurface,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.warning,
  },
  text: { flexShrink: 1 },
}));
