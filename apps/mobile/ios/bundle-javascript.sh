#!/bin/sh
# Xcode's bundle phase runs this with the variables of .xcode.env and .xcode.env.local.

case "$CONFIGURATION:$HOLEWARD_API_URL" in
  Debug:* | *:https://*) ;;
  *)
    echo "error: A release build needs an https HOLEWARD_API_URL; got '$HOLEWARD_API_URL'." >&2
    exit 1
    ;;
esac

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
