import { use, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { goBack } from '@/features/common/navigation';
import { Concealed } from '@/ui/concealed';
import { Emblem, EmptyState } from '@/ui/empty-state';
import { TopBar } from '@/ui/headers';
import type { Glyph } from '@/ui/icon';
import { Screen } from '@/ui/screen';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** One step of an export or an import. A screen reader says each step's title as it comes. */
export function FlowScreen({ icon, title, message, footer, children }: Props) {
  const concealed = use(Concealed);
  useEffect(() => {
    if (!concealed) AccessibilityInfo.announceForAccessibilityWithOptions?.(title, { queue: true });
  }, [title, concealed]);

  return (
    <Screen header={<TopBar leave="close" onLeave={goBack} />} footer={footer}>
      <EmptyState picture={<Emblem icon={icon} />} title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}
