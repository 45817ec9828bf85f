const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function setAccentColor(modConfig, value) {
  modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
    name: 'colorAccent',
    value,
  });
  return modConfig;
}

function addAccentToTheme(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

/**
 * Sets the accent of Android's date dialog, text cursor and selection handles. The date picker's own
 * plugin can colour the dialog too, but makes it light in dark mode.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => setAccentColor(modConfig, light));
  config = withAndroidColorsNight(config, (modConfig) => setAccentColor(modConfig, dark));
  return withAndroidStyles(config, addAccentToTheme);
};
