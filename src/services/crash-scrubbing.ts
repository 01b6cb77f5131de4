import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";
import { mapValues, pick } from "es-toolkit";

const ALLOWED_EVENT_FIELDS = [
  "type",
  "event_id",
  "timestamp",
  "level",
  "platform",
  "environment",
  "release",
  "dist",
  "debug_meta",
] as const;

const ALLOWED_CONTEXT_FIELDS = {
  app: ["app_identifier", "app_version", "app_build", "in_foreground"],
  device: ["manufacturer", "family", "model", "arch", "memory_size", "free_memory", "free_storage"],
  os: ["name", "version"],
  react_native_context: ["js_engine", "hermes_version", "hermes_debug_info", "react_native_version"],
};

const ALLOWED_FRAME_FIELDS = ["filename", "function", "lineno", "colno", "in_app"] as const;

const BUNDLE_FILE_NAME = /^app:\/\/\/[\w.]+bundle$/;
const ERROR_CLASS_NAME = /^[\w.]*(Error|Exception)$/;
/** Matches Firebase's codes, such as `auth/user-disabled`, and Expo's, such as `ERR_LOCATION_UNAVAILABLE`. */
const ERROR_CODE = /^([a-z/-]+|ERR_[A-Z_]+)$/;

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && "code" in error ? error.code : undefined;
  return typeof code === "string" && ERROR_CODE.test(code) ? code : undefined;
}

/** The stack parser also makes frames out of the lines of a multi-line message. Those have no column. */
function isBundleFrame({ filename = "", colno }: StackFrame): boolean {
  return BUNDLE_FILE_NAME.test(filename) && colno !== undefined;
}

function scrubException({ type = "", mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : "Error",
    mechanism: mechanism && pick(mechanism, ["type", "handled"]),
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.filter(isBundleFrame).map((frame) => pick(frame, ALLOWED_FRAME_FIELDS)),
    },
  };
}

/**
 * Rebuilds `event` from an allow-list, so that a field added by a later SDK is not sent. Error messages are
 * left out, because libraries quote the offending value in them.
 */
export function scrubEvent(event: ErrorEvent, originalError: unknown): ErrorEvent {
  return {
    ...pick(event, ALLOWED_EVENT_FIELDS),
    sdk: { ...event.sdk, settings: { infer_ip: "never" } },
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    contexts: mapValues(ALLOWED_CONTEXT_FIELDS, (fields, name) =>
      pick<Record<string, unknown>, string>(event.contexts?.[name] ?? {}, fields),
    ),
    tags: { error_code: getErrorCode(originalError) },
  };
}
