const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const setAccent = (value) => (mod) => {
  mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, { name: 'accent', value });
  return mod;
};

/** Colours what Android draws itself: the date and time dialogs, and the text selection handles. */
module.exports = function withAccent(config, { light, dark }) {
  config = withAndroidColors(config, setAccent(light));
  config = withAndroidColorsNight(config, setAccent(dark));
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/accent',
    });
    return mod;
  });
};
