module.exports = {
  presets: ['babel-preset-expo'],
  // Imports each Paper component from its own module, because the package's index evaluates all of them.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
