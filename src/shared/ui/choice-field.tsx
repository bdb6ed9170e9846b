import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldLabel, type FieldLabelProps } from './field-label';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE } from './theme';
import { createThemedStyles } from './theme-context';
import { Touchable } from './touchable';

type ChoiceFieldProps<Value> = FieldLabelProps & {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
};

export function ChoiceField<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <FieldLabel label={label} hint={hint} />
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            testID={`choice-${option.value}`}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              if (option.value !== value) onChange(option.value);
            }}
          >
            <Row gap="md">
              <View style={[styles.radio, option.value === value && styles.selectedRadio]} />
              <View style={styles.optionText}>
                <Text>{option.label}</Text>
                {option.description !== undefined && (
                  <Text variant="hint" color="textMuted">
                    {option.description}
                  </Text>
                )}
              </View>
            </Row>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  radio: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent },
  optionText: { flex: 1, paddingVertical: SPACE.xs },
}));
