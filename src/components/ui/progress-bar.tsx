import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/colors";
import { mergeClasses } from "@/lib/merge-classes";

interface ProgressSegment {
  /** The share of the bar, from 0 to 1. */
  fraction: number;
  tone?: Tone;
  isFaded?: boolean;
}

const getPercentage = (fraction = 0) => clamp(fraction, 0, 1) * 100;

/** Screen readers get the first segment as the value. */
export function ProgressBar({
  label,
  segments,
}: {
  label: string;
  segments: ProgressSegment[];
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getPercentage(segments[0]?.fraction))}
      className="h-2 flex-row overflow-hidden rounded-full bg-muted"
    >
      {segments.map(({ fraction, tone = "success", isFaded }, index) => (
        <View
          key={index}
          className={mergeClasses(`bg-${tone}-accent`, isFaded && "opacity-40")}
          style={{ width: `${getPercentage(fraction)}%` }}
        />
      ))}
    </View>
  );
}
