import { hirers } from '@flexshift/contract/requests';
import { screen } from '../screen';

export const requestsScreens = {
  Requests: screen({
    path: 'requests',
    access: hirers,
    load: () => import('@/screens/provider/RequestsScreen'),
  }),
  PostRequest: screen({
    path: 'requests/new',
    access: ['provider'],
    load: () => import('@/screens/provider/PostRequestScreen'),
  }),
  RequestUpload: screen({
    path: 'requests/upload',
    access: ['provider'],
    load: () => import('@/screens/provider/RequestUploadScreen'),
    more: {
      group: 'Work',
      title: 'Upload requests',
      description: 'Post many shifts from a spreadsheet',
      icon: 'upload',
    },
  }),
  Request: screen({
    path: 'requests/:id',
    access: hirers,
    load: () => import('@/screens/provider/RequestScreen'),
  }),
  People: screen({
    path: 'people',
    access: ['provider'],
    load: () => import('@/screens/provider/PeopleScreen'),
    more: {
      group: 'Work',
      title: 'Your people',
      description: 'Favourites and blocks',
      icon: 'star',
    },
  }),
};
