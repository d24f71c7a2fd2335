#!/usr/bin/env bash
# Installs the committed package from a tarball and from a git URL, and uses each outside the checkout.
set -euo pipefail
repository=$(git rev-parse --show-toplevel)
scratch=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server" 2>/dev/null; rm -rf "$scratch"' EXIT

start() {
  PORT=0 "$flexshift" "$1" >"$1.log" &
  server=$!
  until url=$(grep -so 'http://.*/app/' "$1.log"); do kill -0 "$server" && sleep 0.5 || { cat "$1.log"; exit 1; }; done
  curl -fsS "$url" | grep -q '<div id="root">'
}

stop() {
  kill "$server"
  wait "$server"
  server=
}

try() {
  mkdir "$scratch/$1" && cd "$scratch/$1"
  echo '{ "private": true }' >package.json
  npm install --silent "$2"
  flexshift=node_modules/.bin/flexshift
  "$flexshift" --help | grep -q create-coordinator

  start demo
  FLEXSHIFT_DATA=flexshift-demo "$flexshift" backup demo.backup
  stop

  FLEXSHIFT_DATA=restored "$flexshift" restore demo.backup
  FLEXSHIFT_DATA=restored "$flexshift" check

  start serve
  FLEXSHIFT_PASSWORD='three plain words' "$flexshift" create-coordinator you@agency.example
  curl -fsS "${url%/app/}/auth/login" -H 'content-type: application/json' \
    -d '{"email":"you@agency.example","password":"three plain words"}' | grep -q accessToken
  printf 'postcode,latitude,longitude\nLS1 4AP,53.797,-1.552\n' >postcodes.csv
  "$flexshift" import-postcodes postcodes.csv
  stop
  echo "Installing from a $1 works on Node $(node --version)."
}

try tarball "$scratch/$(cd "$repository" && npm pack --silent --pack-destination "$scratch" | tail -n 1)"
try git-url "git+file://$repository"
