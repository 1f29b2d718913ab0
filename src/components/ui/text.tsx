import { cva, type VariantProps } from "class-variance-authority";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { twMerge } from "tailwind-merge";

// The display face is so wide that, past 1.3 times, one word outgrows a small phone.
const DISPLAY_GROWTH = 1.3;

const textStyle = cva("shrink", {
  variants: {
    kind: {
      title:
        "font-display text-lg leading-snug text-ink web:text-[length:min(1.125rem,23px)]",
      heading:
        "font-display text-sm leading-snug text-ink web:text-[length:min(0.875rem,18px)]",
      body: "font-body text-base text-ink",
      strong: "font-strong text-base text-ink",
      quiet: "font-body text-sm text-ink-soft",
    },
  },
});

interface TextProps extends NativeTextProps, VariantProps<typeof textStyle> {}

export const Text = ({ kind = "body", className, ...props }: TextProps) => (
  <NativeText
    className={twMerge(textStyle({ kind }), className)}
    maxFontSizeMultiplier={
      kind === "title" || kind === "heading" ? DISPLAY_GROWTH : 2
    }
    {...props}
  />
);
