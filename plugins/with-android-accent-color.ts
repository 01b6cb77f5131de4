import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from "expo/config-plugins";

/** Gives Android's date and time dialogs and text cursors the app's `primaryColor` in place of teal. */
const withAndroidAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return stylesConfig;
  });

export default withAndroidAccentColor;
