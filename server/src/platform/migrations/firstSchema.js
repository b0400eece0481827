// Times are ISO text in UTC, flags are 0 or 1, and lists and records are JSON text.
// "seq" gives rows the order in which lists are paged.
export const firstSchema = ({serialKey, bytes}) => [
  `create table "writeLock" ("changedAtMs" bigint not null)`,
  `insert into "writeLock" values (0)`,

  `create table shop (
    kind text primary key,
    settings text not null,
    "catalogueVersion" text not null
  )`,
  `create table notes (seq ${serialKey}, id text not null unique, details text not null)`,
  `create table products (
    seq ${serialKey},
    id text not null unique,
    active integer not null,
    "starCounts" text not null default '[0,0,0,0,0]',
    details text not null
  )`,
  `create index products_by_active on products (active)`,
  `create table photos (
    key text not null,
    size text not null,
    bytes ${bytes} not null,
    primary key (key, size)
  )`,

  `create table users (
    id text primary key,
    role text not null,
    name text,
    email text unique,
    phone text unique,
    "passwordHash" text,
    "wrongPasswords" integer not null default 0,
    "wrongPasswordAt" text,
    "inviteCode" text unique,
    "referredBy" text references users (id),
    "referralPaid" integer not null default 0,
    "pointsBalance" integer not null default 0,
    "createdAt" text not null,
    "deletedAt" text
  )`,
  `create index users_by_role on users (role)`,
  `create table sessions (
    "tokenHash" text primary key,
    "userId" text not null references users (id),
    "expiresAt" text not null
  )`,
  `create index sessions_by_user on sessions ("userId", "expiresAt")`,
  `create table "deviceTokens" (
    token text primary key,
    "userId" text not null references users (id),
    platform text not null,
    "tokenHash" text not null unique references sessions ("tokenHash") on delete cascade
  )`,
  `create table "resetCodes" (
    "userId" text primary key references users (id),
    "codeHash" text not null,
    "triesLeft" integer not null,
    "expiresAt" text not null
  )`,
  `create table addresses (
    seq ${serialKey},
    id text not null unique,
    "userId" text not null references users (id),
    details text not null
  )`,
  `create index addresses_by_user on addresses ("userId", seq)`,
  `create table favourites (
    seq ${serialKey},
    "userId" text not null references users (id),
    "productId" text not null references products (id),
    "createdAt" text not null,
    unique ("userId", "productId")
  )`,

  // What a customer typed (address, phone, scentNames) is kept apart, to be erased in one step.
  `create table orders (
    number integer primary key,
    id text not null unique,
    "userId" text not null references users (id),
    status text not null,
    history text not null,
    items text not null,
    subtotal integer not null,
    "pointsUsed" integer not null,
    discount integer not null,
    "deliveryFee" integer not null,
    total integer not null check (total >= 0),
    governorate text not null,
    address text,
    phone text,
    "scentNames" text,
    "subscriptionId" text,
    "idempotencyKey" text,
    "requestHash" text,
    "createdAt" text not null,
    "updatedAt" text not null,
    unique ("userId", "idempotencyKey")
  )`,
  `create index orders_by_user on orders ("userId", number)`,
  `create index orders_by_change on orders ("userId", "updatedAt")`,
  `create index orders_by_status on orders (status, number)`,
  `create index orders_by_phone on orders (phone, number)`,
  `create table "orderCounts" (status text primary key, count integer not null)`,
  `create table "customScents" (
    id text primary key,
    "userId" text not null references users (id),
    kind text not null,
    name text,
    recipe text not null,
    "createdAt" text not null
  )`,
  `create index scents_by_user on "customScents" ("userId")`,
  `create table "deliveredBottles" (
    "userId" text not null references users (id),
    "productId" text not null references products (id),
    "orderId" text not null references orders (id),
    primary key ("userId", "productId", "orderId")
  )`,
  `create table "pointsEntries" (
    seq ${serialKey},
    id text not null,
    "userId" text not null references users (id),
    delta integer not null,
    reason text not null,
    "orderId" text references orders (id),
    "createdAt" text not null
  )`,
  `create index points_by_user on "pointsEntries" ("userId", seq)`,
  `create index points_by_order on "pointsEntries" ("orderId")`,

  `create table reviews (
    seq ${serialKey},
    id text not null unique,
    "productId" text not null references products (id),
    "userId" text references users (id),
    "authorName" text,
    rating integer not null,
    text text not null,
    status text not null,
    "createdAt" text not null,
    unique ("userId", "productId")
  )`,
  `create index reviews_by_product on reviews ("productId", status, seq)`,
  `create index reviews_by_status on reviews (status, seq)`,
  `create table consultations (
    seq ${serialKey},
    id text not null unique,
    "userId" text not null references users (id),
    answers text not null,
    slot text not null,
    phone text not null,
    status text not null,
    "createdAt" text not null
  )`,
  `create index consultations_by_user on consultations ("userId", seq)`,
  `create index consultations_by_status on consultations (status, seq)`,
  `create table subscriptions (
    seq ${serialKey},
    id text not null unique,
    "userId" text not null unique references users (id),
    status text not null,
    families text not null,
    "deliveryDay" integer not null,
    "addressId" text references addresses (id),
    "sizeMl" integer not null,
    "priceEGP" integer not null,
    "nextShipDate" text,
    "lastShipDate" text,
    "failedShipDate" text,
    "sentProductIds" text not null default '[]'
  )`,
  `create index subscriptions_by_date on subscriptions (status, "nextShipDate", seq)`,
  `create index subscriptions_by_failure on subscriptions ("failedShipDate", seq)`,
  `create index subscriptions_by_address on subscriptions ("addressId")`,
];
