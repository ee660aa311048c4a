module.exports = {
  presets: ['babel-preset-expo'],
  // Without it, a launch evaluates every Paper component.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
