#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL server on loopback.
set -euo pipefail

bin=$(pg_config --bindir)
folder=$(mktemp -d)
port=$(node -e "const probe = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(probe.address().port)); probe.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

postgres initdb --username postgres --auth trust --locale C.UTF-8 --no-sync
trap 'postgres pg_ctl stop --mode immediate; rm -rf "$folder"' EXIT
postgres pg_ctl start --log "$folder/log" -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300 ${POSTGRES_OPTIONS:-}"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
