#!/bin/bash
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

build_type=release
if [[ $CONFIGURATION == *Debug* ]]; then
  build_type=debug
fi
"$NODE_BINARY" "$SRCROOT/../scripts/validateBuildSettings.js" ios "$build_type"
