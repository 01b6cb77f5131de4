module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
};
