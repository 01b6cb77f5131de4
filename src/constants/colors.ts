// The palettes are JSON so that tailwind.config.js can read the same tokens.
import palettes from "./palettes.json";

export type ColorScheme = keyof typeof palettes;
export type Palette = typeof palettes.light;
export type ColorToken = keyof Palette;

/** Each tone has a text colour, a "-fill" under white text, a "-tint" background and an "-accent" for graphics. */
export type Tone = "neutral" | "success" | "info" | "warning" | "danger";

export const PALETTES: Record<ColorScheme, Palette> = palettes;
