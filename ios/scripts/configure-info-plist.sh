#!/bin/bash
# Xcode build phase: applies the build configuration to the built app's Info.plist.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# The Maps SDK crashes without a key, but only draws no tiles with an invalid one.
plutil -replace GMSApiKey -string "${ULOFIX_MAPS_API_KEY:-unset}" "$info_plist"

# Metro and the dev server use plain HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
fi
