import type { KeyInformation } from '@flexshift/contract/workers';

// The headings follow regulations 13A and 15 of the Conduct of Employment Agencies and Employment
// Businesses Regulations 2003. The Key Information Document may hold nothing else, on two sides of A4.

export interface Engagement {
  agency: string;
  /** The agency's address and email, where it has given them. */
  contact: string;
  lowestRate: string;
  isInNorthernIreland: boolean;
}

type Sections = KeyInformation['sections'];

const CONTRACT = 'A contract for services. You are a temporary agency worker, and not an employee.';
const INTERVAL =
  'Weekly. Monday to Sunday is paid on the following Friday, or on the working day before if that is a bank holiday.';
const HOLIDAY =
  'Holiday pay builds up at 12.07% on top of every hour that you work, and so does time off. It is paid when you take leave, and whatever is left is paid when you leave us.';

function rateOf({ lowestRate }: Engagement): string {
  return `At least ${lowestRate} an hour, which is above the minimum wage for your age. Each shift shows its own rate before you claim it.`;
}

function sectionsOf(texts: Record<string, string>): Sections {
  return Object.entries(texts).map(([heading, text]) => ({ heading, text }));
}

export function keyInformationSections(engagement: Engagement): Sections {
  const { agency, contact, isInNorthernIreland } = engagement;
  const enforcer = isInNorthernIreland
    ? "The Department for the Economy's Employment Agency Inspectorate protects agency workers' rights. For advice, contact the Labour Relations Agency at lra.org.uk."
    : "The Fair Work Agency protects agency workers' rights, and you can reach it through GOV.UK. For advice, call Acas on 0300 123 1100.";
  return sectionsOf({
    'About this document': `It sets out how you are engaged and paid. The details are in the terms of engagement. ${enforcer}`,
    'Employment business': [agency, contact].filter(Boolean).join('\n'),
    'Type of contract': CONTRACT,
    'Who pays you': agency,
    'Minimum rate of pay': rateOf(engagement),
    'How often you are paid': INTERVAL,
    'Deductions required by law':
      'Income tax and National Insurance and, where they apply to you, student loan repayments and workplace pension contributions.',
    'Other deductions, and fees': 'None.',
    'Other benefits': 'Transport and accommodation on Hub trips, at no cost to you.',
    Holiday: HOLIDAY,
  });
}

export function termsSections(engagement: Engagement): Sections {
  return sectionsOf({
    'Our role': `${engagement.agency} acts as an employment business. We look for temporary work for you in the roles that you choose, and never charge you for it.`,
    'Type of contract': `${CONTRACT} We do not have to offer work, and you do not have to take any. You are free to work for others.`,
    Pay: `${rateOf(engagement)} We pay for all the work that you do, whether or not the hirer pays us.`,
    'How often you are paid': INTERVAL,
    Holiday: HOLIDAY,
    'Notice from you':
      'You can cancel a shift or a trip in the app until 24 hours before it starts. After that, tell us in the app that you cannot attend. You can leave the agency at any time.',
    'Notice from us':
      'We or the hirer can cancel a shift before it starts, and we tell you at once. If you miss three shifts without telling us, we stop offering work until we have spoken to you. You keep everything that you have earned.',
  });
}
