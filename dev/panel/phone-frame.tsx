import { useState, type ReactElement, type SyntheticEvent } from "react";

/** Keeps the frame's URL in the address bar, so that a reload or a copied link opens the same screen. */
function mirrorFrameUrl(event: SyntheticEvent<HTMLIFrameElement>): void {
  const frameWindow = event.currentTarget.contentWindow;
  if (!frameWindow) return;
  const copyUrl = () => window.history.replaceState(null, "", frameWindow.location.href);
  copyUrl();
  frameWindow.navigation.addEventListener("currententrychange", copyUrl);
}

export function PhoneFrame(): ReactElement {
  const [initialUrl] = useState(window.location.href);
  return <iframe title="Phone" src={initialUrl} onLoad={mirrorFrameUrl} />;
}
