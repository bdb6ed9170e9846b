import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { useMessages } from '@/shared/i18n';
import {
  BAR_MAX_FONT_SCALE,
  Column,
  createThemedStyles,
  HiddenWithKeyboard,
  Icon,
  MIN_TARGET_SIZE,
  ScrollBody,
  SPACE,
  Text,
  Touchable,
} from '@/shared/ui';

/** How much of the answer must be in the viewport before the shortcut to it is hidden. */
const MIN_VISIBLE_ANSWER_HEIGHT = 160;

/** Scrolls `answer` below `questions`, with a shortcut to the answer while it is out of view. */
export function QuestionsAndAnswer({
  questions,
  answer,
}: {
  questions: ReactNode;
  answer: ReactNode;
}): ReactNode {
  const { homeAnswer } = useMessages();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ viewportHeight: 0, questionsHeight: 0, scrollOffset: 0 });
  const [isAnswerVisible, setIsAnswerVisible] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, questionsHeight, scrollOffset } = metricsRef.current;
    setIsAnswerVisible(scrollOffset + viewportHeight - questionsHeight >= MIN_VISIBLE_ANSWER_HEIGHT);
  }

  function scrollToAnswer(): void {
    scrollViewRef.current?.scrollTo({ y: metricsRef.current.questionsHeight + SPACE.lg });
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
    >
      <ScrollBody
        ref={scrollViewRef}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => updateMetrics({ scrollOffset: nativeEvent.contentOffset.y })}
      >
        <Column
          gap="lg"
          onLayout={({ nativeEvent }) => updateMetrics({ questionsHeight: nativeEvent.layout.height })}
        >
          {questions}
        </Column>
        {answer}
        {isAnswerVisible && <View style={styles.shortcutSpacer} />}
      </ScrollBody>
      {!isAnswerVisible && (
        <HiddenWithKeyboard>
          <Touchable testID="jump-to-answer" onPress={scrollToAnswer} style={styles.shortcut}>
            <Text variant="hintStrong" color="accent" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {homeAnswer.jumpToAnswer}
            </Text>
            <Icon name="scrollDown" color="accent" size={16} />
          </Touchable>
        </HiddenWithKeyboard>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  // Offsets the viewport's growth when the shortcut hides, which would shift content scrolled to its end.
  shortcutSpacer: { height: MIN_TARGET_SIZE },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.accentSurface,
  },
}));
