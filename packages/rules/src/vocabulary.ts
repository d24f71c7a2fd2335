export const nations = ['england', 'scotland', 'wales', 'northernIreland'] as const;
export type Nation = (typeof nations)[number];

export const nationNames: Record<Nation, string> = {
  england: 'England',
  scotland: 'Scotland',
  wales: 'Wales',
  northernIreland: 'Northern Ireland',
};

export const workerStatuses = [
  'submitted',
  'interview',
  'idVerified',
  'trained',
  'active',
  'rejected',
  'suspended',
  'left',
] as const;
export type WorkerStatus = (typeof workerStatuses)[number];

export const workModes = ['flex', 'hub', 'both'] as const;
export type WorkMode = (typeof workModes)[number];

export const requestKinds = ['oneOff', 'longTerm', 'hub'] as const;
export type RequestKind = (typeof requestKinds)[number];

export const bookingStates = ['booked', 'checkedIn', 'completed', 'cancelled', 'noShow'] as const;
export type BookingState = (typeof bookingStates)[number];

export const qualificationNames = {
  'dbs-basic': 'Basic DBS check',
  'dbs-enhanced': 'Enhanced DBS check',
  'care-certificate': 'Care Certificate',
  'medication-training': 'Medication training',
  'nmc-registration': 'NMC registration',
  'first-aid': 'First aid at work',
  'food-hygiene': 'Food hygiene, level 2',
  'forklift-licence': 'Forklift licence',
  'driving-b': 'Car driving licence',
  'driving-c1': 'C1 (7.5 tonne) licence',
  'driving-c': 'HGV class 2 licence',
  'driving-ce': 'HGV class 1 licence',
  'driving-d': 'Bus and coach licence',
  'driver-cpc': 'Driver CPC',
  'sia-licence': 'SIA licence',
  'cscs-card': 'CSCS card',
  'cpcs-card': 'CPCS plant card',
} as const;
export type Qualification = keyof typeof qualificationNames;
export const qualifications = Object.keys(qualificationNames) as Qualification[];

/** Shown in place of the name on every record that outlives an account. */
export const FORMER_USER = 'Former user';
