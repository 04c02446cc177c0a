import type { ReactElement, ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Small and muted, as over a day of history or a group of settings. */
  quiet?: boolean;
  actions?: ReactNode;
}

export function SectionHeader({ title, quiet, actions }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="xs" style={{ paddingTop: 4 }}>
      <Text
        level={2}
        variant={quiet ? 'caption' : 'heading'}
        weight={quiet ? 'semibold' : 'bold'}
        tone={quiet ? 'muted' : 'text'}
        style={{ flex: 1 }}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}
