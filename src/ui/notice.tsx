import { use, useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Concealed } from './concealed';
import { Text } from './text';

interface Props extends ComponentProps<typeof Text> {
  kind?: 'error' | 'status';
  children: string;
}

/** An error or a result, which a screen reader says as it appears or changes. */
export function Notice({ kind = 'error', children, ...props }: Props) {
  const concealed = use(Concealed);
  useEffect(() => {
    if (!concealed) AccessibilityInfo.announceForAccessibility(children);
  }, [children, concealed]);
  return (
    <Text
      role={kind === 'error' ? 'alert' : 'status'}
      color={kind === 'error' ? 'danger' : 'muted'}
      {...props}
    >
      {children}
    </Text>
  );
}
