import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "@/contexts/theme-context";
import { mergeClasses } from "@/lib/merge-classes";

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Styles the frame; `inputClassName` styles the text. */
  className?: string;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid,
  leading,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        "flex-row items-center rounded-md border border-border bg-input",
        isFocused && "border-success-accent",
        isInvalid && "border-danger",
        className,
      )}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.neutral}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={mergeClasses(
          "min-h-[46px] min-w-0 flex-1 px-3 py-2.5 text-[16px] text-foreground outline-none",
          props.multiline && "min-h-24",
          inputClassName,
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
