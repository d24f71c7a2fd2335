/**
 * Common work that the catalogue has no role for. Knowing it keeps `lawyer` from being read as a
 * typo of `sawyer`, and `train driver` from finding van work. An agency's own role always wins.
 */
export const OTHER_WORK =
  `accountant, actor, actuary, analyst, architect, artist, astronaut, author,
  banker, barber, barrister, beautician, beauty therapist, broker, cabin crew, chemist, civil engineer,
  civil servant, counsellor, dancer, data analyst, data scientist, dentist, designer, detective, developer,
  director, doctor, dog groomer, dog walker, driving instructor, economist, editor, estate agent,
  financial adviser, firefighter, fireman, fitness instructor, flight attendant, florist, graphic designer,
  hairdresser, hair stylist, head teacher, insurance, interior designer, interpreter, IT support, jeweller,
  journalist, judge, lab technician, lawyer, lecturer, librarian, locksmith, marketing, massage therapist,
  mechanic, mechanical engineer, midwife, miner, model, musician, nail technician, optician, paralegal,
  paramedic, personal trainer, pharmacist, photographer, physiotherapist, pilot, police officer, policeman,
  priest, prison officer, producer, professor, programmer, project manager, psychologist, radiographer,
  recruiter, reporter, researcher, sailor, scientist, singer, social media, social worker, software engineer,
  soldier, solicitor, surgeon, surveyor, tattooist, taxi driver, teacher, train driver, translator,
  travel agent, tutor, undertaker, vet, vet nurse, vicar, web developer, writer`.split(/,\s+/);
