import { members } from '@flexshift/contract/chat';
import { screen } from '../screen';

const access = ['wsAdmin'] as const;

export const workspaceScreens = {
  WorkspaceHome: screen({
    path: 'workspace',
    access,
    load: () => import('@/screens/workspace/WorkspaceHomeScreen'),
  }),
  Candidates: screen({
    path: 'candidates',
    access,
    load: () => import('@/screens/workspace/CandidatesScreen'),
    more: {
      group: 'Manage',
      title: 'Candidates',
      description: 'Applications, notes and hiring',
      icon: 'user-plus',
    },
  }),
  Candidate: screen({
    path: 'candidates/:id',
    access,
    load: () => import('@/screens/workspace/CandidateScreen'),
  }),
  ApplicationCode: screen({
    path: 'join',
    access: 'public',
    load: () => import('@/screens/workspace/ApplicationCodeScreen'),
  }),
  WorkspaceApplication: screen({
    path: 'join/:code',
    access: 'public',
    load: () => import('@/screens/workspace/WorkspaceApplicationScreen'),
  }),
  Employees: screen({
    path: 'employees',
    access,
    load: () => import('@/screens/workspace/EmployeesScreen'),
  }),
  Employee: screen({
    path: 'employees/:id',
    access,
    load: () => import('@/screens/workspace/EmployeeScreen'),
  }),
  Rota: screen({
    path: 'rota',
    access,
    load: () => import('@/screens/workspace/RotaScreen'),
  }),
  Messages: screen({
    path: 'messages',
    access: members,
    load: () => import('@/screens/workspace/MessagesScreen'),
  }),
  Channel: screen({
    path: 'messages/:id',
    access: members,
    load: () => import('@/screens/workspace/ChannelScreen'),
  }),
};
