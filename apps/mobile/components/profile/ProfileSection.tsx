import type { ReactElement, ReactNode } from 'react';
import { Card, Column, SectionHeader } from '@/components/ui';

/** A titled card of `ListRow`s. */
export function ProfileSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader quiet title={title} />
      <Card list>{children}</Card>
    </Column>
  );
}
