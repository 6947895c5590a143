export default `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  channel text not null
);
`;
