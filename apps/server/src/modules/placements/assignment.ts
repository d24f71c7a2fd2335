/** SQL that joins what `ASSIGNMENT` reads to `request q`. */
export const ASSIGNMENT_TABLES = `join site si on si.id = q.site_id join provider pr on pr.id = q.provider_id
  join role ro on ro.tenant_id = q.tenant_id and ro.id = q.role_id`;

/** SQL for the columns of an `Assignment`. */
export const ASSIGNMENT = `ro.name as role_name, pr.company_name, si.name as site_name, q.kit, q.safety_notes,
  concat_ws(', ', nullif(si.address, ''), si.locality, si.postcode) as place`;
