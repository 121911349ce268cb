export default `
create table payment_methods (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null check (kind in ('card', 'paypay', 'dpay', 'aupay', 'rakutenpay', 'merpay')),
  brand text check (brand in ('visa', 'mastercard', 'jcb', 'amex', 'diners')),
  last4 text,
  exp_month integer,
  exp_year integer,
  funding text check (funding = 'credit'),
  provider_ref text not null,
  fingerprint text not null,
  is_default boolean not null,
  status text not null check (status in ('active', 'revoked')),
  revocation_reason text,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index on payment_methods (user_id);
create index on payment_methods (provider_ref);
create index on payment_methods (deleted_at) where deleted_at is not null;
create unique index one_default_method_per_user on payment_methods (user_id) where is_default;

create table method_registrations (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  status text not null check (status in ('pending', 'authorising', 'succeeded', 'failed')),
  action_url text,
  failure_code text,
  method_id uuid,
  created_at timestamptz not null
);

create table payments (
  id uuid primary key,
  user_id uuid not null references users,
  context text not null check (context in ('parking', 'shop', 'reservation')),
  channel text not null check (channel in ('app', 'machine')),
  session_id uuid references parking_sessions,
  quote_version integer,
  shop_id text references shops,
  reservation_id uuid references reservations,
  lot_id text,
  idempotency_key text,
  request_hash text not null,
  method_id uuid,
  method jsonb,
  provider_ref text,
  purchase jsonb not null,
  gross_yen integer not null,
  ticket_count integer not null check (ticket_count between 0 and 3),
  ticket_discount_yen integer not null check (ticket_discount_yen between 0 and gross_yen),
  net_yen integer not null check (net_yen = gross_yen - ticket_discount_yen),
  earns_points boolean not null,
  points_earned integer not null check (points_earned >= 0),
  status text not null check (status in ('pending', 'authorising', 'succeeded', 'failed', 'refunded')),
  receipt_no text collate "C" not null unique,
  created_at timestamptz not null,
  paid_at timestamptz,
  exit_deadline timestamptz,
  action_url text,
  cancel_at timestamptz,
  failure_code text,
  retry_quote jsonb,
  reversed_at timestamptz,
  reversal_reason text,
  refund_status text check (refund_status in ('pending', 'succeeded', 'failed')),
  failed_refund_count integer not null,
  reconcile_at timestamptz,
  reconcile_count integer not null,
  check ((session_id is not null) = (context = 'parking')),
  check ((shop_id is not null) = (context = 'shop')),
  check ((reservation_id is not null) = (context = 'reservation')),
  constraint refund_follows_reversal check (refund_status is null or reversed_at is not null),
  constraint outstanding_work_is_scheduled check (
    reconcile_at is not null
    or (status not in ('pending', 'authorising') and refund_status is distinct from 'pending')
  )
);
create unique index one_payment_per_idempotency_key on payments (user_id, idempotency_key)
  where idempotency_key is not null;
create unique index one_effective_payment_per_session on payments (session_id)
  where status in ('pending', 'authorising', 'succeeded') and reversed_at is null;
create unique index one_payment_per_reservation on payments (reservation_id) where reservation_id is not null;
create index on payments (session_id) where session_id is not null;
create index on payments (user_id, created_at, id);
create index on payments (shop_id, created_at, id) where shop_id is not null;
create index on payments (created_at, id);
create index on payments (reconcile_at) where reconcile_at is not null;
create index on payments (refund_status, created_at, id) where refund_status is not null;

create table machine_transactions (
  lot_id text not null,
  transaction_id text not null,
  payment_id uuid references payments deferrable initially deferred,
  created_at timestamptz not null,
  primary key (lot_id, transaction_id)
);

create table receipts (
  id uuid primary key references payments,
  user_id uuid not null,
  paid_at timestamptz not null,
  net_yen integer not null check (net_yen >= 0),
  snapshot jsonb not null,
  addressee text,
  export_count integer not null,
  refunded_at timestamptz
);
create index on receipts (user_id, paid_at, id);
`;
