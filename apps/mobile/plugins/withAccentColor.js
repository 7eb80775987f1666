const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const name = 'colorAccent';

function createColorMod(value) {
  return (mod) => ({ ...mod, modResults: assignColorValue(mod.modResults, { name, value }) });
}

function addThemeItem(mod) {
  const item = { add: true, parent: getAppThemeGroup(), name, value: `@color/${name}` };
  return { ...mod, modResults: assignStylesValue(mod.modResults, item) };
}

/** Sets the color of Android's date and time dialogs, which are teal by default. */
module.exports = function withAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, addThemeItem);
};
