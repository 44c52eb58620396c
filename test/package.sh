#!/usr/bin/env bash
# Installs the package outside the checkout, from a tarball and from a git URL (of HEAD), and
# checks that it is small, gives no engine warning, and serves the app and the API.
set -euo pipefail
most_packages=200
most_megabytes=150
checkout=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
trap 'kill $(jobs -p) 2>/dev/null || true; rm -rf "$scratch"' EXIT
export npm_config_engine_strict=true npm_config_prefer_offline=true npm_config_loglevel=error
export npm_config_audit=false npm_config_fund=false

try() {
  local name=$1 source=$2 url=
  npm install "$source"
  local packages megabytes script
  packages=$(npm ls --all --parseable | grep -c /node_modules/)
  megabytes=$(du -sm node_modules | cut -f1)
  echo "Installed from $name: $packages packages and $megabytes MB."
  ((packages <= most_packages && megabytes <= most_megabytes)) || exit 1
  node_modules/.bin/beekeeping-log --help | grep backup
  : >server.log
  PORT=0 DATA_DIR=$name node_modules/.bin/beekeeping-log >server.log &
  local server=$!
  for _ in $(seq 600); do
    url=$(sed -n 's/.*running at \([^ ]*\).*/\1/p' server.log)
    [ -n "$url" ] && break
    sleep 0.1
  done
  script=$(curl -fsS -H 'accept: text/html' "$url/" | grep -o '/_expo/[^"]*entry[^"]*\.js')
  curl -fsS -o /dev/null "$url$script"
  curl -fsS -H 'content-type: application/json' "$url/auth/sign-up" \
    -d '{"email":"keeper@example.org","password":"smoke and frames"}' | grep -c '"token"'
  kill "$server"
  echo "Its command serves the app and the API."
}

cd "$checkout"
npm pack --pack-destination "$scratch" >/dev/null

mkdir "$scratch/lock" "$scratch/project"
cp package.json package-lock.json "$scratch/lock"
(cd "$scratch/lock" && npm ci --dry-run --ignore-scripts >/dev/null)

cd "$scratch/project"
echo '{ "private": true }' >package.json
try tarball "$(echo "$scratch"/*.tgz)"
# The dependencies stay, so that SQLite is not compiled once more.
rm -r node_modules/{,.bin/}beekeeping-log
try git "git+file://$checkout"
