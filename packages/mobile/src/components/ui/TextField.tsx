import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { type ReactNode, use, useEffect, useRef, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import {
  createStyleHook,
  MAX_FIXED_FONT_SCALE,
  radius,
  spacing,
  typography,
  useIsTextLarge,
  useTheme,
} from "@/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { strings } from "./strings";
import { WindowFocusContext } from "./WindowFocusContext";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  icon?: LucideIcon;
  value: string;
  onChangeText: (text: string) => void;
}

export function TextField({
  label,
  icon,
  value,
  onChangeText,
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const isTextLarge = useIsTextLarge();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const shouldFocus = use(WindowFocusContext) && autoFocus;

  // The native `autoFocus` applies only at mount, which may precede the window's focus.
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  function clearText(): void {
    onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      {icon && !isTextLarge && <Icon icon={icon} color="textSecondary" />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.textSecondary}
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        {...inputProps}
        autoFocus={shouldFocus}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          label={strings.clearText}
          variant="plain"
          color="textSecondary"
          onPress={clearText}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The field's border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
