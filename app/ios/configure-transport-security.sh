#!/bin/sh
# Xcode build phase. A Debug build may reach Metro and the dev API over HTTP; any other build needs HTTPS settings.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

cd "$SRCROOT/.."
settings_path="${ENVFILE:-.env}"

has_setting() {
  grep -Eqs "^(export +)?$1 *= *[\"']?$2" "$settings_path"
}

require_https_url() {
  if ! has_setting "$1" 'https://'; then
    echo "error: $1 in app/$settings_path must start with https://" >&2
    exit 1
  fi
}

require_https_url API_URL
if has_setting YANDEX_MAPS_API_KEY '[[:alnum:]]'; then
  require_https_url MAP_PAGE_BASE_URL
fi
