#!/bin/sh
# Xcode runs this with the variables of .xcode.env and .xcode.env.local.
set -e

case "$CONFIGURATION:$KAIZHANG_API_URL" in
  Release:https://*) ;;
  Release:*)
    echo "error: KAIZHANG_API_URL must start with https:// in a release build, got '$KAIZHANG_API_URL'" >&2
    exit 1
    ;;
esac

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
