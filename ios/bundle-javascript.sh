#!/bin/bash
# Xcode's "Bundle React Native code and images" phase. with-environment.sh sets NODE_BINARY.
set -e

cd "$PROJECT_DIR/.."
export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PROJECT_ROOT/index.js"

# Expo's CLI loads .env before it bundles.
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed

if [[ "$CONFIGURATION" == *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" --import tsx scripts/checkReleaseConfiguration.ts ios
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
