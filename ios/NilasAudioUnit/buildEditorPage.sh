#!/bin/bash
# The "Build editor page" phase of the NilasAudioUnit target. Xcode supplies the variables.
set -e

# Sets NODE_BINARY, since Xcode's PATH has no Node.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
PATH="$(dirname "$NODE_BINARY"):$PATH"

cd "$SRCROOT/.."
npm run build:editor
cp build/editor/index.html "$SCRIPT_OUTPUT_FILE_0"
