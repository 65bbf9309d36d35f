const { execFileSync } = require('node:child_process');

const COMPILE = `
  const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
  require('postcss')([require('tailwindcss')])
    .process('@tailwind utilities;', { from: undefined })
    .then(({ css }) => console.log(JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }))));
`;

/** The styles that NativeWind hands a phone, as JSON. Tailwind's configuration reads the platform as it loads. */
module.exports = function compileStyles(platform) {
  const env = { ...process.env, NATIVEWIND_OS: platform };
  return execFileSync(process.execPath, ['-e', COMPILE], { env, encoding: 'utf8' });
};
