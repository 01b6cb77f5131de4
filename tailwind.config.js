const palettes = require("./src/constants/palettes.json");

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Components compose these class names from a tone.
  safelist: [
    {
      pattern:
        /^(bg|text|border-t)-(neutral|success|info|warning|danger|foreground|on-fill)(-(fill|tint|accent))?$/,
    },
  ],
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(palettes.light).map((token) => [token, `var(--${token})`])),
    },
    extend: { maxWidth: { content: "600px" } },
  },
};
