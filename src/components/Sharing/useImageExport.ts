import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createFileName } from '@/domain/boardCode/fileName';
import { embedBoardCode } from '@/domain/boardCode/imageCode';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/services/ServicesContext';
import type { ExportFile } from '@/services/types';
import { useToastStore } from '@/store/useToastStore';

import type { MountedPicture } from './picture/OffscreenPicture';

interface ImageExport {
  runningTask: 'save' | 'share' | null;
  isPermissionDenied: boolean;
  /** Set while a capture needs the full-size picture mounted. The caller passes it to `OffscreenPicture`. */
  onPictureReady: ((picture: MountedPicture) => void) | undefined;
  saveImage: () => void;
  shareImage: () => void;
}

/** Captures the picture as a PNG that carries `code`, if there is one, and saves or shares it. */
export function useImageExport(boardName: string, code: string | null): ImageExport {
  const { t } = useTranslation();
  const { imageCapture, photoLibrary, shareSheet } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const { runningTask, runTask } = useExclusiveTask<'save' | 'share'>(t('export.imageFailed'));
  const [mountRequest, setMountRequest] = useState<{ resolve: (picture: MountedPicture) => void } | null>(
    null,
  );
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function createImageFile(): Promise<ExportFile> {
    const { view, size } = await new Promise<MountedPicture>((resolve) => setMountRequest({ resolve }));
    const png = await imageCapture.capturePng(view, size).finally(() => setMountRequest(null));
    return {
      name: createFileName(boardName, 'png'),
      mimeType: 'image/png',
      bytes: code === null ? png : embedBoardCode(png, code),
    };
  }

  async function shareImage(): Promise<void> {
    await shareSheet.shareFile(await createImageFile());
  }

  async function saveImage(): Promise<void> {
    const isPermitted = await photoLibrary.requestAddPermission();
    setIsPermissionDenied(!isPermitted);
    if (!isPermitted) {
      // The share sheet covers the banner, so the toast says it too.
      showToast('warning', t('export.permissionDeniedShort'));
      await shareImage();
      return;
    }
    await photoLibrary.saveImage(await createImageFile());
    showToast('success', t('export.saved'));
  }

  return {
    runningTask,
    isPermissionDenied,
    onPictureReady: mountRequest?.resolve,
    saveImage: () => runTask('save', saveImage),
    shareImage: () => runTask('share', shareImage),
  };
}
