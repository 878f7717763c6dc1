#!/bin/bash
set -eu
source_directory="$SRCROOT/../assets/tiles"
target_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/tiles"

rm -rf "$target_directory"
if [[ -d $source_directory ]]; then
  cp -R "$source_directory" "$target_directory"
fi
