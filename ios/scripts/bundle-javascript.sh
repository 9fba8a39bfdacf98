#!/bin/bash
# Xcode build phase: bundles the JavaScript and, given a Sentry token, uploads its source map.
set -eu

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" "$SRCROOT/../scripts/check-release-config.js"
fi

bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [ -n "${SENTRY_AUTH_TOKEN:-}" ]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundle_script"
else
  "$bundle_script"
fi
