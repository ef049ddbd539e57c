import type { ComponentProps } from 'react';

import { TextField } from '@/ui/text-field';

export function PasswordField(props: ComponentProps<typeof TextField>) {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}
