export default `
-- Empty until an operator imports exact postcodes.
create table postcode (
  postcode text collate "C" primary key,
  lat double precision not null,
  lng double precision not null,
  nation text not null
);
`;
