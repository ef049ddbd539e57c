import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPortablePassword } from '@/journal/backup/export';
import { Button } from '@/ui/button';
import { Section, SwitchRow } from '@/ui/rows';

import { ExportReady } from './export-ready';
import { Failure } from './failure';
import { FlowScreen } from './flow-screen';
import { PasswordField } from './password-field';
import { useExport } from './use-export';
import { useOwnerCheck } from './use-owner-check';
import { Working } from './working';

function passwordProblem(password: string, repeated: string) {
  if (!password) return 'empty';
  if (!isPortablePassword(password)) return 'notPortable';
  return password === repeated ? null : 'mismatch';
}

export function ExportScreen() {
  const { t } = useTranslation();
  const asOwner = useOwnerCheck();
  const { step, percent, pack, cancel } = useExport();
  const [guarded, setGuarded] = useState(false);
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);

  const problem = guarded ? passwordProblem(password, repeated) : null;
  const error = tried && problem ? t(`backup.password.${problem}`) : undefined;

  function submit() {
    setTried(problem !== null);
    if (!problem) asOwner(() => pack(guarded ? password : undefined));
  }

  if (step.name === 'ready') return <ExportReady backup={step.backup} guarded={guarded} />;
  if (step.name === 'packing')
    return (
      <Working
        icon={Archive}
        title={t('backup.export.packing')}
        percent={percent ?? 0}
        onCancel={cancel}
      />
    );

  return (
    <FlowScreen
      icon={Archive}
      title={t('backup.export.title')}
      message={t('backup.export.message')}
      footer={
        <>
          {step.error !== undefined && <Failure error={step.error} />}
          <Button label={t('backup.settings.export')} onPress={submit} />
        </>
      }
    >
      <Section>
        <SwitchRow
          icon={KeyRound}
          label={t('backup.password.protect')}
          detail={t('backup.password.warning')}
          value={guarded}
          onChange={setGuarded}
        />
      </Section>
      {guarded && (
        <>
          <PasswordField
            label={t('backup.password.label')}
            value={password}
            error={problem === 'mismatch' ? undefined : error}
            autoFocus
            onChangeText={setPassword}
          />
          <PasswordField
            label={t('backup.password.repeat')}
            value={repeated}
            error={problem === 'mismatch' ? error : undefined}
            returnKeyType="go"
            onChangeText={setRepeated}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FlowScreen>
  );
}
