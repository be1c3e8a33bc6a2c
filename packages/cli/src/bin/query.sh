#!/bin/sh
# `npm run query`: bundles query.ts to build/query.cjs, then runs the bundle.
#
# A TypeScript loader would add about 40 MB to the process for its whole life. Calling esbuild
# from Node would also raise the peak memory, and slow down each start.
set -eu

bundle_path=build/query.cjs
temporary_path="$bundle_path.$$.tmp"
trap 'rm -f "$temporary_path"' EXIT

esbuild "$(dirname "$0")/query.ts" --bundle --platform=node --log-level=error \
  --outfile="$temporary_path"
# A rename is atomic, so a concurrent run never loads a partial bundle.
mv "$temporary_path" "$bundle_path"

exec node "$bundle_path" "$@"
