export default `
-- Without the id it was not in a search's order, and the planner could walk every listing instead.
drop index listing_urgent;
create index listing_urgent on listing (starts_at, id, (position -> 1), (position -> 2), (position -> 3))
  where is_plain and urgent;
`;
