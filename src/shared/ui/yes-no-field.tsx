import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';

import { FieldLabel, type FieldLabelProps } from './field-label';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE } from './theme';
import { createThemedStyles } from './theme-context';
import { Touchable } from './touchable';

/** A null `value` selects neither answer. */
type YesNoFieldProps = FieldLabelProps & {
  value: boolean | null;
  onChange(value: boolean): void;
  testID: string;
};

export function YesNoField({ label, hint, value, onChange, testID }: YesNoFieldProps): ReactNode {
  const { common } = useMessages();
  const styles = useStyles();

  function selectAnswer(answer: boolean): void {
    if (answer !== value) onChange(answer);
  }

  return (
    <Column>
      <FieldLabel label={label} hint={hint} />
      <Row role="radiogroup" aria-label={label}>
        {[true, false].map((answer) => (
          <Touchable
            key={String(answer)}
            testID={`${testID}-${answer ? 'yes' : 'no'}`}
            role="radio"
            aria-checked={answer === value}
            accessibilityHint={label}
            onPress={() => selectAnswer(answer)}
            style={[styles.answer, answer === value && styles.selectedAnswer]}
          >
            {answer === value && <Icon name="check" color="accent" size={16} />}
            <Text
              variant={answer === value ? 'label' : 'body'}
              color={answer === value ? 'accent' : 'textMuted'}
            >
              {answer ? common.yes : common.no}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedAnswer: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
}));
