#!/usr/bin/env bash
# Installs the package outside the checkout, from a tarball and from a git URL (of HEAD), and
# checks that its command serves the app and the API.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
trap 'kill $(jobs -p) 2>/dev/null || true; rm -rf "$scratch"' EXIT

try() {
  local name=$1 source=$2 url=
  mkdir "$scratch/$name" && cd "$scratch/$name"
  echo '{ "private": true }' >package.json
  npm install --loglevel error "$source"
  node_modules/.bin/beekeeping-log --help | grep backup
  PORT=0 DATA_DIR=data node_modules/.bin/beekeeping-log >server.log &
  local server=$!
  for _ in $(seq 120); do
    url=$(sed -n 's/.*running at \([^ ]*\).*/\1/p' server.log)
    [ -n "$url" ] && break
    sleep 0.5
  done
  script=$(curl -fsS -H 'accept: text/html' "$url/" | grep -o '/_expo/[^"]*entry[^"]*\.js')
  curl -fsS -o /dev/null "$url$script"
  curl -fsS -H 'content-type: application/json' "$url/auth/sign-up" \
    -d '{"email":"keeper@example.org","password":"smoke and frames"}' | grep -c '"token"'
  kill "$server"
  echo "Installed from $name, the command serves the app and the API."
}

cd "$checkout"
npm pack --loglevel error --pack-destination "$scratch" >/dev/null
try tarball "$(echo "$scratch"/*.tgz)"
try git "git+file://$checkout"
