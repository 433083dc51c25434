import { storePdf } from '@/db/pdfs';
import { clientView } from '@/domain/clientView';
import { AppError } from '@/domain/errors';
import { withSignature } from '@/domain/status';
import type { ProjectEstimate } from '@/domain/types';
import { t } from '@/i18n';
import { calendarDate } from '@/i18n/format';
import { composeDocument, type PdfDocument } from '@/pdf/document';
import { sharePdf } from '@/pdf/sharePdf';
import { newFilePath, newNamedFilePath } from '@/storage/files';
import { confirm } from '@/utils/prompts';

import { editProject, loadEstimate } from './estimateThunks';
import { changeStatus } from './projectThunks';
import type { AppThunk } from './store';

export const loadProject =
  (id: string): AppThunk<ProjectEstimate> =>
  async (dispatch) => {
    const estimate = await dispatch(loadEstimate(id));
    if (estimate.type !== 'project') throw new AppError('notFound');
    return estimate;
  };

export const composePdf =
  (id: string): AppThunk<PdfDocument> =>
  async (dispatch, getState) => {
    const project = await dispatch(loadProject(id));
    return composeDocument(clientView(project, getState().company, calendarDate(new Date())));
  };

export const shareProject =
  (id: string): AppThunk =>
  async (dispatch) => {
    const pdf = await dispatch(composePdf(id));
    await sharePdf(pdf, async (bytes) => {
      const path = newNamedFilePath('pdfs', `${pdf.name}.pdf`);
      await storePdf(id, { path, bytes });
      return path;
    });

    // The share sheet does not say whether anything was sent.
    if ((await dispatch(loadProject(id))).header.status !== 'Draft') return;
    const sent = await confirm({
      title: t('pdf.markSentTitle'),
      message: t('pdf.markSentMessage'),
      label: t('pdf.markSent'),
      cancelLabel: t('pdf.keepDraft'),
    });
    if (sent) await dispatch(changeStatus(id, 'Sent'));
  };

/** `drawing` is a PNG's data URL, as the pad gives it. */
export const signProject =
  (id: string, signerName: string, drawing: string): AppThunk =>
  async (dispatch, getState) => {
    const png = atob(drawing.slice(drawing.indexOf(',') + 1));
    const image = {
      path: newFilePath('signatures', 'png'),
      bytes: Uint8Array.from(png, (byte) => byte.charCodeAt(0)),
    };
    const now = new Date();
    const signature = {
      signerName,
      imagePath: image.path,
      signedAt: now.toISOString(),
      signedOn: calendarDate(now),
      company: getState().company,
    };
    await dispatch(
      editProject(
        id,
        (project) => withSignature(project, signature),
        ({ addFile }) => addFile(image),
      ),
    );
  };
