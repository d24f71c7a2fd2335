export default `
create index listing_others_by_role on listing (role_id, uplift_pence) where not is_plain;
create index listing_others_by_place on listing using gist (position) where not is_plain;
`;
