import type { CallName } from '@wealth/domain/api';
import { t } from 'i18next';
import type { Download, Reply } from '../services/api/client';
import { shareFile } from '../services/device/files';
import { showToast } from '../services/toast';
import { useWrite, type WriteInput } from './useWrite';

type FileCallName = { [Name in CallName]: Reply<Name> extends Download ? Name : never }[CallName];

/** Fetches a file, then shares it on a phone or saves it in a browser. */
export function useDownload<Name extends FileCallName>(name: Name) {
  const { send, isSending } = useWrite(name);
  async function download(input: WriteInput<Name>): Promise<void> {
    const file = (await send(input)) as Download | undefined;
    if (!file) return;
    await shareFile(file.name, file.mimeType, file.bytes).catch(() =>
      showToast(t('common.errors.fileNotSaved'), 'error'),
    );
  }
  return { download, isDownloading: isSending };
}
