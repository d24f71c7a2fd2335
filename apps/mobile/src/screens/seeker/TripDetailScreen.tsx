import type { ReactNode } from 'react';
import { WorkDetailView } from '@/components/search/WorkDetailView';

export default function TripDetailScreen({ id }: { id: string }): ReactNode {
  return <WorkDetailView id={id} kind="hub" />;
}
