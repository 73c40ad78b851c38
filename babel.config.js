module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper so that unused components are left out.
  plugins: ['react-native-paper/babel'],
};
