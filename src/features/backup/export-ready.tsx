import FolderDown from 'lucide-react-native/icons/folder-down';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '@/features/common/leave-guard';
import { goBack } from '@/features/common/navigation';
import { useFormat } from '@/i18n/locale';
import type { Backup } from '@/journal/backup/export';
import { markBackupSaved, saveBackupToFolder, shareBackup } from '@/journal/backup/hand-over';
import { useAction } from '@/state/action';
import { useDevice } from '@/state/device';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { Facts } from './facts';
import { FlowScreen } from './flow-screen';
import { useKeepAwake } from './use-keep-awake';

export function ExportReady({ backup, guarded }: { backup: Backup; guarded: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { feedback } = useDevice();
  const isSaved = useRef(false);

  function finishExport() {
    isSaved.current = true;
    feedback.toast(t('backup.export.saved'), 'done');
    if (navigation.isFocused()) goBack();
  }
  const save = useAction(saveBackupToFolder, (saved) => saved && finishExport());
  const share = useAction(shareBackup);
  const confirm = useAction(markBackupSaved, finishExport);
  const shared = share.isSuccess;
  useKeepAwake(save.isPending);

  return (
    <FlowScreen
      icon={PackageCheck}
      title={t(shared ? 'backup.export.sharedTitle' : 'backup.export.readyTitle')}
      message={t(shared ? 'backup.export.sharedMessage' : 'backup.export.readyMessage')}
      footer={
        <>
          {shared && (
            <Button
              label={t('backup.export.confirm')}
              busy={confirm.isPending}
              onPress={() => confirm.mutate(backup)}
            />
          )}
          <Button
            kind={shared ? 'secondary' : 'primary'}
            icon={FolderDown}
            label={t('backup.export.saveToFolder')}
            busy={save.isPending}
            onPress={() => save.mutate(backup)}
          />
          <Button
            kind="secondary"
            icon={Share}
            label={t('backup.export.share')}
            busy={share.isPending}
            onPress={() => share.mutate(backup)}
          />
        </>
      }
    >
      {backup.lostPhotos > 0 && (
        <Notice centered>{t('backup.export.lostPhotos', { count: backup.lostPhotos })}</Notice>
      )}
      <Facts
        rows={[
          [t('backup.export.entries'), backup.entries],
          [t('backup.export.size'), format.bytes(backup.bytes)],
          [t('backup.password.label'), t(guarded ? 'backup.password.set' : 'backup.password.none')],
        ]}
      />
      <LeaveGuard
        isFinished={() => isSaved.current}
        title={t('backup.leave.unsavedTitle')}
        message={t('backup.leave.unsavedMessage')}
        confirmLabel={t('backup.leave.confirm')}
      />
    </FlowScreen>
  );
}
