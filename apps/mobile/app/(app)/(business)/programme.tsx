import type { ReactElement } from 'react';
import { Programme } from '@/components/programme/Programme';

export default function ProgrammeRoute(): ReactElement {
  return <Programme />;
}
