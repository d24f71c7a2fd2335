/** Those who can create their own account. Everyone else is invited. */
export const audiences = [
  { value: 'seeker', label: 'Seeker', description: 'I am looking for work', icon: 'user' },
  {
    value: 'provider',
    label: 'Provider',
    description: 'My business needs staff',
    icon: 'briefcase',
  },
  { value: 'wsAdmin', label: 'Workspace', description: 'We run our own staff', icon: 'layers' },
] as const;
