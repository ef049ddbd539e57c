import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';

import { FlowScreen } from './flow-screen';
import { PasswordField } from './password-field';

interface Props {
  lastWasWrong: boolean;
  onAnswer: (password: string) => void;
}

export function ImportPassword({ lastWasWrong, onAnswer }: Props) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submit = () => password && onAnswer(password);
  return (
    <FlowScreen
      icon={KeyRound}
      title={t('backup.password.needed')}
      footer={<Button label={t('backup.password.open')} disabled={!password} onPress={submit} />}
    >
      <PasswordField
        label={t('backup.password.label')}
        value={password}
        error={lastWasWrong && !password ? t('backup.password.wrong') : undefined}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
    </FlowScreen>
  );
}
