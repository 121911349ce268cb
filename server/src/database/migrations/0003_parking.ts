export default `
create extension if not exists btree_gist;

create table parking_sessions (
  id uuid primary key,
  stay_id uuid not null,
  lot_id text not null references lots,
  stall_no text not null,
  entry_at timestamptz not null,
  started_at timestamptz not null,
  ended_at timestamptz,
  exit_deadline timestamptz,
  status text not null check (status in ('open', 'quoted', 'paying', 'paid', 'failed', 'expired')),
  fee_yen integer not null check (fee_yen >= 0),
  fee_line_items jsonb not null,
  last_quote_version integer not null
);
create unique index one_current_session_per_stall on parking_sessions (lot_id, stall_no) where ended_at is null;
create index on parking_sessions (lot_id, stall_no, started_at);
create index on parking_sessions (stay_id);
create index on parking_sessions (exit_deadline) where ended_at is null and exit_deadline is not null;

create table quotes (
  session_id uuid not null references parking_sessions,
  quote_version integer not null,
  user_id uuid references users,
  fee_yen integer not null check (fee_yen >= 0),
  fee_line_items jsonb not null,
  quoted_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (session_id, quote_version)
);

create table tracked_stays (
  user_id uuid not null references users,
  stay_id uuid not null references parking_sessions,
  tracked_at timestamptz not null,
  primary key (user_id, stay_id)
);

create table machine_events (
  lot_id text not null references lots,
  event_id text not null,
  kind text not null check (kind in ('entry', 'exit', 'cash')),
  stall_no text not null,
  occurred_at timestamptz not null,
  primary key (lot_id, event_id)
);
create index on machine_events (lot_id, stall_no, occurred_at);

create table reservations (
  id uuid primary key,
  user_id uuid not null references users,
  lot_id text not null references lots,
  stall_no text not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  price_yen integer not null check (price_yen >= 0),
  status text not null check (status in ('booked', 'cancelled', 'used', 'noShow')),
  is_abandoned boolean not null,
  constraint one_reservation_per_stall_and_time
    exclude using gist (lot_id with =, stall_no with =, tstzrange(start_at, end_at) with &&)
    where (status <> 'cancelled')
);
create index on reservations (user_id, start_at, id);
create index on reservations (lot_id, end_at);
create index on reservations (status, start_at);
`;
