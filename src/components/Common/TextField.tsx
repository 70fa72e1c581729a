import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/designTokens';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FocusedFieldContext } from './FormScrollView';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  /** A unit or a character count at the end of the field. */
  suffix?: string;
  /** An empty string marks the field as invalid when its message is shown elsewhere. */
  error?: string;
  isMonospaced?: boolean;
  /** The 44 pt size for the dock. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** It takes no `maxLength`, which breaks Japanese IME composition on iOS. Validate the text instead. */
export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    suffix,
    error,
    isMonospaced,
    isCompact,
    style,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const setFocusedField = use(FocusedFieldContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    setFocusedField(containerRef.current);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View ref={containerRef} collapsable={false} style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText variant="overline" numberOfLines={1} aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isCompact && styles.compactBox,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          placeholderTextColor={COLORS.textMuted}
          selectionColor={COLORS.primary}
          {...inputProps}
          style={[
            styles.input,
            isMonospaced && styles.monospaced,
            isCompact && styles.compactInput,
            inputProps.multiline && styles.multiline,
          ]}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
        {suffix !== undefined && (
          <AppText variant="mono" style={[styles.suffix, inputProps.multiline && styles.multilineSuffix]}>
            {suffix}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
  compactBox: { paddingRight: SPACING.xs, borderRadius: RADII.control },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: COLORS.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input,
    marginVertical: -1,
    paddingLeft: SPACING.md,
    paddingRight: 0,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: COLORS.text,
    fontSize: 16,
  },
  monospaced: { fontFamily: FONTS.mono, fontSize: 15 },
  compactInput: { minHeight: SIZES.touchTarget, paddingLeft: 6, fontSize: 13 },
  multiline: { height: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { fontSize: 11, marginLeft: 2 },
  multilineSuffix: { alignSelf: 'flex-end', marginBottom: SPACING.sm },
});
