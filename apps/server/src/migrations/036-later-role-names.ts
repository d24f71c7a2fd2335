import laterNames from '../modules/roles/later-names.json' with { type: 'json' };

// A tenant keeps every name that it has. It gains none that one of its roles goes by already, since
// an upload needs a name to mean one role, and none past the 60 that a role can hold.
export default `
with taken as (
  select tenant_id, regexp_replace(lower(known), '[^[:alnum:]]', '', 'g') as key
  from role, unnest(everyday_names || name || id || (name || 's')) known
), gained as (
  select r.tenant_id, r.id, array_agg(later.name order by later.place) as names
  from role r, jsonb_array_elements_text($names$${JSON.stringify(laterNames)}$names$::jsonb -> r.id)
    with ordinality later (name, place)
  where not exists (select from taken
    where tenant_id = r.tenant_id and key = regexp_replace(lower(later.name), '[^[:alnum:]]', '', 'g'))
  group by r.tenant_id, r.id
)
update role r set everyday_names = (everyday_names || gained.names)[:60]
from gained where (gained.tenant_id, gained.id) = (r.tenant_id, r.id);
`;
