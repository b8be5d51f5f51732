#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL on loopback.
# Usage: scripts/with-postgres.sh COMMAND…
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND…" >&2
  exit 2
fi

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql" >&2
  exit 1
fi

dir=$(mktemp -d "${TMPDIR:-/tmp}/city-guide-postgres.XXXXXX")
# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" -eq 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}
stop() {
  if [ -f "$dir/data/postmaster.pid" ]; then as_owner "$bin/pg_ctl" -D "$dir/data" -m immediate -s stop; fi
  rm -rf "$dir"
}
trap stop EXIT

password=$(node -p "require('node:crypto').randomUUID()")
port=$(node -e "const s = require('node:net').createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
echo "$password" >"$dir/password"
if [ "$(id -u)" -eq 0 ]; then chown -R postgres "$dir"; fi

as_owner "$bin/initdb" -D "$dir/data" -U test --pwfile "$dir/password" -A password -E UTF8 --locale C --no-sync >/dev/null
if ! as_owner "$bin/pg_ctl" -D "$dir/data" -l "$dir/log" -s -w start \
  -o "-p $port -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=200"; then
  cat "$dir/log" >&2
  exit 1
fi

TEST_DATABASE_URL="postgres://test:$password@127.0.0.1:$port/postgres" "$@"
