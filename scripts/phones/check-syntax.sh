#!/usr/bin/env bash
# Parses the Swift and Kotlin sources. It checks no names or types: that takes the phones' SDKs.
set -euo pipefail
cd "$(dirname "$0")/../../apps/mobile"

# The parser marks what it cannot read as ERROR, and supplies a missing token as an empty node.
BROKEN="{any: [{kind: ERROR}, {kind: source_file, has: {stopBy: end, regex: '^\$'}}]}"
parse() {
  npx --yes --package @ast-grep/cli@0.51.1 ast-grep scan "$2" --report-style short --inline-rules \
    "{id: syntax, language: $1, severity: error, message: Does not parse, rule: $BROKEN}"
}
parse swift ios/FocusTimerHabit

# ktlint holds Kotlin's own parser. It needs Java, and conda-forge supplies both.
tools=${XDG_CACHE_HOME:-$HOME/.cache}/focus-timer-habit/ktlint-1.8.0
if command -v micromamba >/dev/null; then
  [ -x "$tools/bin/ktlint" ] || micromamba create --yes --quiet --prefix "$tools" --channel conda-forge ktlint=1.8.0
  CONDA_PREFIX=$tools JAVA_HOME=$tools/lib/jvm "$tools/bin/ktlint" --relative 'android/app/src/**/*.kt'
else
  parse kotlin android/app/src
fi
echo 'The Swift and Kotlin sources parse.'
