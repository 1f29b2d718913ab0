const { colors, fonts } = require("./src/theme.json");

// In pixels, so that a browser's large text grows the text alone, as a phone's does.
const steps = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 24, 32, 56];
const spacing = Object.fromEntries(
  steps.map((step) => [step, `${step * 4}px`]),
);

module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors,
    spacing,
    fontFamily: fonts,
    extend: { borderRadius: { card: "20px", sheet: "30px" } },
  },
};
