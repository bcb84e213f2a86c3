const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorAction(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    });
    return config;
  };
}

function assignThemeAccent(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/**
 * Colours the date dialog and the text selection handles. The date picker's own plugin is not used,
 * because it forces a light dialog in dark mode.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorAction(light));
  config = withAndroidColorsNight(config, createColorAction(dark));
  return withAndroidStyles(config, assignThemeAccent);
};
