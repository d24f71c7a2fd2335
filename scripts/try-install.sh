#!/usr/bin/env bash
# Installs the committed package from a tarball and from a git URL, and uses each outside the checkout.
set -euo pipefail
repository=$(git rev-parse --show-toplevel)
scratch=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server" 2>/dev/null; rm -rf "$scratch"' EXIT

try() {
  mkdir "$scratch/$1" && cd "$scratch/$1"
  echo '{ "private": true }' >package.json
  npm install --silent "$2"
  flexshift=node_modules/.bin/flexshift
  "$flexshift" --help | grep -q create-coordinator

  PORT=0 "$flexshift" demo >log &
  server=$!
  until url=$(grep -o 'http://.*/app/' log); do kill -0 "$server" && sleep 0.5 || { cat log; exit 1; }; done
  curl -fsS "$url" | grep -q '<div id="root">'
  FLEXSHIFT_DATA=flexshift-demo "$flexshift" backup demo.backup
  kill "$server" && wait "$server"
  server=

  FLEXSHIFT_DATA=restored "$flexshift" restore demo.backup
  FLEXSHIFT_DATA=restored "$flexshift" check
  echo "Installing from a $1 works."
}

try tarball "$scratch/$(cd "$repository" && npm pack --silent --pack-destination "$scratch" | tail -n 1)"
try git-url "git+file://$repository"
