import { screen } from '../screen';

export const onboardingScreens = {
  SeekerApplication: screen({
    path: 'apply',
    access: ['seeker'],
    load: () => import('@/screens/seeker/ApplicationScreen'),
  }),
  SeekerStatus: screen({
    path: 'status',
    access: ['seeker'],
    load: () => import('@/screens/seeker/StatusScreen'),
  }),
  Profile: screen({
    path: 'profile',
    access: ['seeker'],
    load: () => import('@/screens/seeker/ProfileScreen'),
    more: {
      group: 'Work',
      title: 'Your profile',
      description: 'Phone, postcode and skills',
      icon: 'user',
    },
  }),
  Terms: screen({
    path: 'terms',
    access: ['seeker'],
    load: () => import('@/screens/seeker/TermsScreen'),
    more: {
      group: 'Work',
      title: 'Key information and terms',
      description: 'How you are engaged and paid',
      icon: 'file-text',
    },
  }),
  ProviderOnboarding: screen({
    path: 'register',
    access: ['provider'],
    load: () => import('@/screens/provider/OnboardingScreen'),
  }),
  ProviderHome: screen({
    path: 'home',
    access: ['provider'],
    load: () => import('@/screens/provider/HomeScreen'),
  }),
  Business: screen({
    path: 'business',
    access: ['provider'],
    load: () => import('@/screens/coordinator/ProviderScreen'),
    more: {
      group: 'Manage',
      title: 'Business and sites',
      description: 'Billing details, sites and your rates',
      icon: 'briefcase',
    },
  }),
};
