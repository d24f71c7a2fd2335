export default `
create index listing_urgent_by_role on listing (role_id, starts_at, id, (position -> 1), (position -> 2), (position -> 3))
  where is_plain and urgent;
`;
