import type { ReactElement, ReactNode } from 'react';
import { Column, Screen, Text } from '@/components/ui';

interface AuthScreenProps {
  title: string;
  hint: string;
  children: ReactNode;
}

/** The frame of every form that is filled in before signing in. */
export function AuthScreen({ title, hint, children }: AuthScreenProps): ReactElement {
  return (
    <Screen back="/welcome">
      <Column gap="lg">
        <Column gap="xs">
          <Text level={1} variant="largeTitle">
            {title}
          </Text>
          <Text tone="muted">{hint}</Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
