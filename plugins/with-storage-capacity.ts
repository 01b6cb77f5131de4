import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";
import { STORAGE_CAPACITY_MB } from "../src/constants/storage";

/** Raises the size of AsyncStorage's Android database, which holds the offline data and the outbox. */
const withStorageCapacity: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_CAPACITY_MB),
    );
    return gradleConfig;
  });

export default withStorageCapacity;
