import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING, withOpacity } from '@/constants/designTokens';

import { AppText, FITTED_LINE } from './AppText';
import { FieldError } from './FieldError';
import { FieldFocusContext } from './FormScrollView';

/** iOS makes the highlight translucent itself and uses this colour for the cursor too. */
const SELECTION_COLOR = Platform.OS === 'ios' ? COLORS.primary : withOpacity(COLORS.primary, 0.4);

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  /** A unit or a character count at the end of the field. */
  suffix?: string;
  /** An empty string marks the field as invalid when its message is shown elsewhere. */
  error?: string;
  isMonospaced?: boolean;
  /** The 44 pt size for the dock, whose narrow fields show `suffix` in the label. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  onBlur?: () => void;
}

/** It takes no `maxLength`, which breaks Japanese IME composition on iOS. Validate the text instead. */
export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, suffix, error, isMonospaced, isCompact, style, onBlur, ...inputProps } =
    props;
  const { t } = useTranslation();
  const reportFocus = use(FieldFocusContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    reportFocus(containerRef.current, true);
  }

  function handleBlur(): void {
    setIsFocused(false);
    reportFocus(containerRef.current, false);
    onBlur?.();
  }

  return (
    <View ref={containerRef} collapsable={false} style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText variant={isCompact ? 'small' : 'overline'} {...FITTED_LINE} aria-hidden>
          {isCompact ? `${label} (${suffix})` : label}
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
          selectionColor={SELECTION_COLOR}
          cursorColor={COLORS.primary}
          selectionHandleColor={COLORS.primary}
          inputAccessoryViewButtonLabel={t('common.done')}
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
        {suffix !== undefined && !isCompact && (
          <AppText variant="mono" style={styles.suffix}>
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
});
