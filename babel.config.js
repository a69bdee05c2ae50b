// Read by Jest only. Each Expo project uses Expo's default, which is the same preset.
module.exports = { presets: ['babel-preset-expo'] };
