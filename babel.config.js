// Read by Jest only; the Expo projects use Expo's default. Jest runs CommonJS, without `import()`.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
