export { exportWebBuild as default } from "./web-build";
