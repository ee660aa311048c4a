const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function assignColor(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function assignThemeItem(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

// Colors the date and time dialogs. The picker's own plugin would force them into a light theme.
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, assignColor(light)],
    [withAndroidColorsNight, assignColor(dark)],
    [withAndroidStyles, assignThemeItem],
  ]);
};
