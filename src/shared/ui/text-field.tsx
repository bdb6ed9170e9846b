import { type ReactNode, type Ref, useDeferredValue, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldLabel, type FieldLabelProps } from './field-label';
import { Column } from './layout';
import { Note, type NoteProps } from './note';
import { CONTROL_HEIGHT, RADIUS, SPACE, TYPOGRAPHY } from './theme';
import { createThemedStyles, useColors } from './theme-context';

type TextFieldProps = FieldLabelProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    /** Returns the message under the input. Unfinished text should get no error while `isFocused`. */
    getMessage(isFocused: boolean): NoteProps | null;
    accessory?: ReactNode;
    inputRef?: Ref<TextInput>;
    onBlur?(): void;
  };

export function TextField({
  label,
  hint,
  getMessage,
  accessory,
  inputRef,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const message = useDeferredValue(getMessage(isFocused));
  const isInvalid = message?.kind === 'error';

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column testID={`${inputProps.testID}-field`}>
      <FieldLabel label={label} hint={hint} />
      <View style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={message?.text ?? hint}
          returnKeyType="done"
          autoComplete="off"
          autoCorrect={false}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      <View style={styles.message}>{message && <Note {...message} />}</View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedFrame: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    fontSize: 18,
    color: colors.text,
    // The frame draws the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Reserves one line, so that a short message does not move the controls below.
  message: { minHeight: TYPOGRAPHY.hint.lineHeight },
}));
